import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaywallFooter } from './PaywallFooter';
import { PlanChooser } from './PlanChooser';
import { PlanConfirmation } from './PlanConfirmation';
import { PlanTable } from './PlanTable';
import { usePaywallOperations } from './usePaywallOperations';
import { useCurrentOverlay } from '../../context/OverlaysContext';
import { includesFeature, PLANS } from '../../functions/contract/plans';
import { MAX_SHEET_WIDTH, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useAccount } from '../cloud/hooks/useAccount';
import { FadeView } from '../FadeView';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useLayout } from '../hooks/useLayout';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';

const HEADLINES = {
  ask: 'Circle anything.\nAsk about it.',
  onDeviceAssistant: 'Ask about your notes,\neven offline.',
  latexFromInk: 'Write maths by hand.\nGet it typeset.',
  transcribe: 'Transcripts in\nmore languages.',
  critique: 'A mentor that asks.\nYou do the work.',
  search: 'Answers from the web,\nwith their sources.',
  explainStudy: 'See the steps behind\nevery result.',
  runCode: 'Run your code\nbeside your notes.',
};

function isUpgrade(before, after) {
  return ['plan', 'paidPlan'].some((field) => PLANS[after[field]].rank > PLANS[before[field]].rank);
}

/**
 * The paywall, leading with the optional `feature`. It is a full-window overlay and not a route, so that it
 * can cover an open sheet and return to it with the typed text intact.
 */
export function Paywall({ feature, onClose }) {
  const { isClosing } = useCurrentOverlay();
  const { isLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { entitlement } = useAccount();
  const [initialEntitlement] = useState(entitlement);
  const operations = usePaywallOperations();
  // The sign-in before a purchase can reveal a lesser plan, whose confirmation would hide the purchase's outcome.
  const isUnlocked =
    !operations.isPurchaseIncomplete &&
    isUpgrade(initialEntitlement, entitlement) &&
    (!feature || includesFeature(entitlement.plan, feature));
  const scrollRef = useRef(null);
  const chooserOffsetRef = useRef(0);

  useHardwareBack(onClose, !isClosing);

  // Restore is in the header, while its outcome shows under the plans, which may be out of view.
  useEffect(() => {
    if (operations.notice) scrollRef.current?.scrollTo({ y: chooserOffsetRef.current });
  }, [operations.notice]);

  const offer = (
    <>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Button
          isCompact
          variant="text"
          label="Restore purchases"
          onPress={operations.restorePurchases}
          {...operations.getButtonProps('restore')}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          styles.content,
          isTablet && styles.centered,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.columns, isLandscape && styles.sideBySide]}>
          <View style={[styles.column, isLandscape && styles.half]}>
            <View style={styles.titles}>
              <AppText role="heading" variant="largeTitle">
                {HEADLINES[feature ?? 'critique']}
              </AppText>
              <AppText color="secondaryText">Writing, drawing, PDFs and recording stay free.</AppText>
            </View>
            <PlanTable feature={feature} />
          </View>
          <View
            testID="plan-chooser"
            onLayout={({ nativeEvent }) => (chooserOffsetRef.current = nativeEvent.layout.y)}
            style={[styles.column, isLandscape && styles.half]}
          >
            <PlanChooser feature={feature} operations={operations} />
            <PaywallFooter operations={operations} />
          </View>
        </View>
      </ScrollView>
    </>
  );

  return (
    <FadeView isVisible={!isClosing} style={StyleSheet.absoluteFill}>
      <Screen>
        {isUnlocked ? (
          <PlanConfirmation
            entitlement={entitlement}
            initialEntitlement={initialEntitlement}
            onContinue={onClose}
          />
        ) : (
          offer
        )}
      </Screen>
    </FadeView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  centered: { justifyContent: 'center', paddingHorizontal: 2 * SPACING.xxl },
  columns: { alignItems: 'center', gap: SPACING.md },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', gap: 2 * SPACING.xl },
  column: { width: '100%', maxWidth: MAX_SHEET_WIDTH, gap: 10 },
  half: { flex: 1 },
  titles: { gap: SPACING.xs },
});
