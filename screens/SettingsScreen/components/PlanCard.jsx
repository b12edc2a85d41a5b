import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CLOUD_UNAVAILABLE, formatDay, PLAN_NAMES } from '../../../components/cloud/cloudMessages';
import { useAccount } from '../../../components/cloud/hooks/useAccount';
import { PlanBadge } from '../../../components/cloud/PlanBadge';
import { useNow } from '../../../components/hooks/useNow';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Paywall } from '../../../components/paywall/Paywall';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { useOverlays } from '../../../context/OverlaysContext';
import { TRIAL_DAY_COUNT } from '../../../functions/contract/plans';
import { SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

function getBadgeLabel({ plan, isTrial, canStartTrial, periodEnd }, now) {
  if (plan === 'free' && canStartTrial) return 'Try Pro free';
  if (!isTrial) return null;
  // `now` can be a little behind the server's clock, which would round up to an extra day.
  const dayCount = Math.min(TRIAL_DAY_COUNT, Math.ceil((periodEnd - now) / millisecondsInDay));
  return `Trial · ${formatCount(dayCount, 'day')} left`;
}

function getDetail({ plan, creditsLeft, cloudLimit, periodEnd, willRenew }) {
  if (plan === 'free') return 'Plus and Pro add Ask, the mentor and more';
  return `${creditsLeft} of ${cloudLimit} credits left · ${willRenew ? 'resets' : 'until'} ${formatDay(periodEnd)}`;
}

/** The plan, the credits left and the reset date. A tap opens the paywall. */
export function PlanCard() {
  const { isAvailable, entitlement } = useAccount();
  const { showOverlay } = useOverlays();
  const badgeLabel = getBadgeLabel(entitlement, useNow());
  const title = `Nibfolio ${PLAN_NAMES[entitlement.plan]}`;
  const detail = getDetail(entitlement);

  if (!isAvailable) {
    return (
      <ListGroup>
        <ListRow
          icon="cloud-off-outline"
          title={CLOUD_UNAVAILABLE.title}
          detail={CLOUD_UNAVAILABLE.message}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <Touchable
        aria-label={[title, badgeLabel, detail].filter(Boolean).join(', ')}
        accessibilityHint="Shows the plans"
        onPress={() => showOverlay(Paywall)}
        style={styles.card}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="headline">{title}</AppText>
            {badgeLabel && <PlanBadge planId="pro" label={badgeLabel} />}
          </View>
          <Icon name="chevron-right" color="secondaryText" />
        </View>
        {entitlement.plan !== 'free' && (
          <ProgressBar label="Credits left" fraction={entitlement.creditsLeft / entitlement.cloudLimit} />
        )}
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </Touchable>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
