import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { useAccount } from '../../components/cloud/hooks/useAccount';
import { usePlanCheck } from '../../components/cloud/hooks/usePlanCheck';
import { PlanBadge } from '../../components/cloud/PlanBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../functions/contract/payloads';
import { includesFeature } from '../../functions/contract/plans';
import { SPACING } from '../../theme/metrics';

const ASSISTANT_OPTIONS = [
  { value: 'ask', label: 'Cloud' },
  { value: 'device', label: 'On this device' },
];
const SUGGESTIONS = [
  { label: 'Explain', text: 'Explain this step by step.' },
  { label: 'Summarise', text: 'Summarise the main points.' },
  { label: 'Quiz me', text: 'Ask me three questions to check that I understand this.' },
];

function WebSearchSwitch({ conversation }) {
  const { entitlement } = useAccount();
  const ensurePlan = usePlanCheck();
  const { draft, updateDraft } = conversation;

  async function changeWebSearch(isEnabled) {
    if (!isEnabled || (await ensurePlan('search'))) updateDraft({ origin: isEnabled ? 'search' : 'ask' });
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="web"
        title="Search web"
        aria-label="Search web"
        detail="Answers with sources"
        value={draft.origin === 'search'}
        onChange={changeWebSearch}
      >
        {!includesFeature(entitlement.plan, 'search') && <PlanBadge planId="pro" />}
      </SwitchRow>
    </ListGroup>
  );
}

function DeviceNotice({ isAvailable }) {
  return isAvailable ? (
    <ListGroup>
      <ListRow
        icon="shield-check-outline"
        title="Private, and works offline"
        detail="Reads typed and printed text only"
      />
    </ListGroup>
  ) : (
    <Banner
      icon="cellphone-off"
      color="secondaryText"
      title="Not available on this device"
      message="It needs an iPhone or iPad with iOS 26 or later and Apple Intelligence turned on."
    />
  );
}

/** The question field of `conversation` (see `useConversation`) and the choice of assistant. */
export function Composer({ conversation }) {
  const { turns, draft, question, updateDraft } = conversation;
  const isFollowUp = turns.length > 0;
  const isOnDevice = draft.origin === 'device';

  return (
    <>
      <TextField
        multiline
        label={isFollowUp ? 'Follow-up question' : 'Your question'}
        placeholder={isFollowUp ? 'Ask more about this' : 'What would you like to know?'}
        value={draft.text}
        lengthLimit={LIMITS.questionLength}
        onChangeText={(text) => updateDraft({ text })}
        style={styles.input}
      />
      {!isFollowUp && question === '' && (
        <View style={styles.suggestions}>
          {SUGGESTIONS.map(({ label, text }) => (
            <Chip key={label} isInset label={label} onPress={() => updateDraft({ text })} />
          ))}
        </View>
      )}
      <SegmentedControl
        options={ASSISTANT_OPTIONS}
        value={isOnDevice ? 'device' : 'ask'}
        onChange={(origin) => updateDraft({ origin })}
      />
      {isOnDevice ? (
        <DeviceNotice isAvailable={conversation.isDeviceAvailable} />
      ) : (
        <WebSearchSwitch conversation={conversation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 140 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
