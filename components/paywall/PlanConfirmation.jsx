import { formatCount } from '../../utils/formatting';
import { Button } from '../Button';
import { formatDay, PLAN_NAMES } from '../cloud/cloudMessages';
import { EmptyState } from '../EmptyState';

function describePlan({ plan, paidPlan, isTrial, creditsLeft, periodEnd }, initialEntitlement) {
  const credits = `You have ${formatCount(creditsLeft, 'credit')} until ${formatDay(periodEnd)}.`;
  if (!isTrial) return { title: `Welcome to ${PLAN_NAMES[plan]}`, message: credits };
  if (initialEntitlement.isTrial) {
    return {
      title: `Welcome to ${PLAN_NAMES[paidPlan]}`,
      message: `Your subscription has started. You keep your Pro trial until ${formatDay(periodEnd)}.`,
    };
  }
  const ending =
    paidPlan === 'plus'
      ? 'After that, you’re on Plus.'
      : 'The trial then ends by itself, with nothing to pay.';
  return { title: 'Your Pro trial is on', message: `${credits} ${ending}` };
}

/** Confirms the change from `initialEntitlement` to `entitlement`. */
export function PlanConfirmation({ entitlement, initialEntitlement, onContinue }) {
  return (
    <EmptyState icon="check-decagram-outline" {...describePlan(entitlement, initialEntitlement)}>
      <Button label="Continue" onPress={onContinue} />
    </EmptyState>
  );
}
