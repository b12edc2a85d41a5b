import { View } from 'react-native';

import { describeTranscriptError } from './audioMessages';
import { useTranscriptionRequest } from './useTranscriptionRequest';
import { Button } from '../../components/Button';
import { NOT_CHARGED } from '../../components/cloud/describeCloudError';
import { useAccount } from '../../components/cloud/hooks/useAccount';
import { PlanBadge } from '../../components/cloud/PlanBadge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { FEATURES, includesFeature } from '../../functions/contract/plans';
import { formatTime } from '../../model/recording/formatTime';
import { getLanguageName } from '../../model/recording/languages';
import { isTranscriptPending } from '../../model/recording/transcript';
import { CHUNK_DURATION_SEC } from '../../services/recording/openAudioChunks';
import { RADII, SPACING } from '../../theme/metrics';

function StatusCard({
  icon = 'alert-circle-outline',
  color = 'secondaryText',
  title,
  message,
  action,
  children,
}) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      <ListRow leading={<Icon name={icon} size={24} color={color} />} title={title} detail={message}>
        {action}
      </ListRow>
      {children && <View style={styles.footer}>{children}</View>}
    </View>
  );
}

function describeJob({ isCloud, isOffline, retryCount, transcribedChunkCount, chunkCount }) {
  const progress = chunkCount
    ? `${transcribedChunkCount} of ${chunkCount} min done.`
    : 'Waiting for its turn.';
  if (isOffline)
    return {
      icon: 'cloud-off-outline',
      title: 'Waiting for a connection',
      message: `${progress} It continues by itself.`,
    };
  if (retryCount > 0)
    return {
      icon: 'timer-sand',
      title: 'No answer yet',
      message: `${progress} Trying again, at no extra cost.`,
    };
  return isCloud
    ? {
        icon: 'cloud-upload-outline',
        title: 'Transcribing in the cloud',
        message: `${progress} You can keep writing.`,
      }
    : {
        icon: 'cellphone-lock',
        title: 'Transcribing on this device',
        message: `${progress} No audio leaves it.`,
      };
}

function JobStatus({ job }) {
  const { transcriptionQueue } = useServices();
  const cancelButton = (
    <Button
      isCompact
      variant="secondary"
      label="Cancel"
      onPress={() => transcriptionQueue.cancelJob(job.id)}
    />
  );
  return (
    <StatusCard {...describeJob(job)} color="accentText" action={cancelButton}>
      <ProgressBar
        label="Transcription"
        fraction={job.chunkCount ? job.transcribedChunkCount / job.chunkCount : 0}
      />
    </StatusCard>
  );
}

/** The minutes before the one that failed were charged, so a partial transcript must not read as free. */
function describeFailure({ transcriptErrorCode, transcribedChunkCount }, entitlement) {
  const description = describeTranscriptError(transcriptErrorCode, entitlement);
  if (transcribedChunkCount === 0) return description;
  const chargeNote = `Only the ${transcribedChunkCount} min done used credits.`;
  return { ...description, message: description.message.replace(NOT_CHARGED, chargeNote) };
}

/** Returns the `StatusCard` props and the `buttonLabel` for a recording that has no job on this device. */
function describeOffer(recording, { isSupported, entitlement }) {
  const { transcriptStatus, transcribedChunkCount, language } = recording;
  if (transcriptStatus === 'failed')
    return { ...describeFailure(recording, entitlement), color: 'danger', buttonLabel: 'Retry' };
  if (isTranscriptPending(recording)) {
    return {
      icon: 'devices',
      title: 'Started on another device',
      message: 'The transcript appears when that device has finished and synced.',
      buttonLabel: 'Transcribe here instead',
    };
  }
  const isPartial = transcribedChunkCount > 0;
  const title = isPartial
    ? `Transcribed up to ${formatTime(transcribedChunkCount * CHUNK_DURATION_SEC)}`
    : 'No transcript yet';
  const name = getLanguageName(language);
  if (isSupported === false)
    return {
      icon: 'cloud-outline',
      title,
      message: `This device can’t transcribe ${name}.`,
      buttonLabel: `${isPartial ? 'Continue' : 'Transcribe'} in the cloud`,
    };
  const message = isSupported
    ? 'It’s free, and no audio leaves this device.'
    : `Checking whether this device can transcribe ${name}…`;
  return { icon: 'cellphone-lock', title, message, buttonLabel: isPartial ? 'Continue' : 'Transcribe' };
}

function TranscriptionOffer({ recording }) {
  const { entitlement } = useAccount();
  const { isSupported, isBusy, requestTranscription } = useTranscriptionRequest(recording);
  const { buttonLabel, ...description } = describeOffer(recording, { isSupported, entitlement });
  const needsCloud = isSupported === false;
  const isInPlan = includesFeature(entitlement.plan, 'transcribe');
  const isAtLimit = needsCloud && isInPlan && entitlement.creditsLeft < FEATURES.transcribe.cost;

  return (
    <StatusCard
      {...description}
      {...(isAtLimit && describeTranscriptError('allowance-exhausted', entitlement))}
    >
      <Button
        label={buttonLabel}
        isBusy={isBusy || isSupported === null}
        disabled={isAtLimit}
        onPress={requestTranscription}
      >
        {needsCloud && !isInPlan && <PlanBadge planId={FEATURES.transcribe.planId} />}
      </Button>
    </StatusCard>
  );
}

/** The state of a recording's transcript with its next step. `job` is this device's job for it, if any. */
export function TranscriptStatus({ recording, job }) {
  if (job) return <JobStatus job={job} />;
  if (recording.transcriptStatus !== 'done') return <TranscriptionOffer recording={recording} />;
  if (recording.segments.length > 0) return null;
  const message = `Nothing sounded like ${getLanguageName(recording.language)}. If it was another language, change it in the options.`;
  return <StatusCard icon="waveform" title="No speech found" message={message} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: SPACING.xs, borderRadius: RADII.card, backgroundColor: colors.surfaceInset },
  footer: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 10 },
}));
