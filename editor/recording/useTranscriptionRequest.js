import prettyBytes from 'pretty-bytes';
import { useEffect, useState } from 'react';

import { describeTranscriptError } from './audioMessages';
import { describeAllowance } from '../../components/cloud/cloudMessages';
import { ConsentSheet } from '../../components/cloud/ConsentSheet';
import { usePlanCheck } from '../../components/cloud/hooks/usePlanCheck';
import { MessageDialog } from '../../components/MessageDialog';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { FEATURES } from '../../functions/contract/plans';
import { formatTime } from '../../model/recording/formatTime';
import { getLanguageName } from '../../model/recording/languages';
import { CHUNK_DURATION_SEC, openAudioChunks } from '../../services/recording/openAudioChunks';
import { formatCount } from '../../utils/formatting';

/** Resolves to the props of the `ConsentSheet` for the part of `recording` that has no transcript yet. */
async function describeConsent(fileStore, recording, entitlement) {
  const { audioUri, title, durationSec, language, transcribedChunkCount } = recording;
  const { chunkCount } = await openAudioChunks(fileStore, audioUri);
  const remainingChunkCount = chunkCount - transcribedChunkCount;
  const cost = remainingChunkCount * FEATURES.transcribe.cost;
  const size = ((await fileStore.getSize(audioUri)) * remainingChunkCount) / chunkCount;
  const length =
    transcribedChunkCount > 0
      ? `${formatTime(transcribedChunkCount * CHUNK_DURATION_SEC)} to ${formatTime(durationSec)}`
      : `${formatTime(durationSec)} of audio`;
  const shortfallNote =
    cost > entitlement.creditsLeft
      ? ' The transcript stops when they run out, and you can continue it later.'
      : '';
  const rows = [
    { icon: 'microphone-outline', title, text: `${length} · ${prettyBytes(size)}` },
    { icon: 'translate', title: 'Language', text: getLanguageName(language) },
    {
      icon: 'timer-outline',
      title: `${formatCount(cost, 'credit')}, one per started minute`,
      text: describeAllowance(entitlement) + shortfallNote,
    },
  ];
  return { groups: [rows], cost };
}

/**
 * Returns `{isSupported, isBusy, requestTranscription}`. The request runs on this device if it `isSupported` (null
 * while unknown), and otherwise in the cloud, after the paywall and consent. It needs no connection.
 */
export function useTranscriptionRequest(recording) {
  const { fileStore, transcriber } = useAdapters();
  const { account, transcriptionQueue } = useServices();
  const { showOverlay } = useOverlays();
  const ensurePlan = usePlanCheck();
  const [supportByLanguage, setSupportByLanguage] = useState({});
  const [isBusy, setIsBusy] = useState(false);
  const { language } = recording;

  useEffect(() => {
    transcriber
      .supportsLanguage(language)
      .then((isSupported) => setSupportByLanguage((known) => ({ ...known, [language]: isSupported })));
  }, [transcriber, language]);

  async function requestCloudJob() {
    if (account.session.getState().isExpired && !(await account.signIn())) return;
    if (!(await ensurePlan('transcribe'))) return;
    const consent = await describeConsent(fileStore, recording, account.getEntitlement());
    if (await showOverlay(ConsentSheet, consent)) await transcriptionQueue.startCloudJob(recording);
  }

  async function requestTranscription() {
    setIsBusy(true);
    try {
      if (!(await transcriptionQueue.startOnDeviceJob(recording))) await requestCloudJob();
    } catch (error) {
      showOverlay(MessageDialog, describeTranscriptError(error.code, account.getEntitlement()));
    }
    setIsBusy(false);
  }

  return { isSupported: supportByLanguage[language] ?? null, isBusy, requestTranscription };
}
