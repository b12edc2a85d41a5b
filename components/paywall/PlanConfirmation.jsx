import { formatCount } from '../../utils/formatting';
import { Button } from '../Button';
import { formatDay, PLAN_NAMES } from '../cloud/cloudMessages';
import { EmptyState } from '../EmptyState';

function describePlan({ plan, paidPlan, isTrial, creditsLeft, periodEnd }) {
  const credits = `You have ${formatCount(creditsLeft, 'credit')} until ${formatDay(periodEnd)}.`;
  if (!isTrial) return { title: `Welcome to ${PLAN_NAMES[plan]}`, message: credits };
  const ending =
    paidPlan === 'plus'
      ? 'After that, you’re on Plus.'
      : 'The trial then ends by itself, with nothing to pay.';
  return { title: 'Your Pro trial is on', message: `${credits} ${ending}` };
}

export function PlanConfirmation({ entitlement, onContinue }) {
  return (
    <EmptyState icon="check-decagram-outline" {...describePlan(entitlement)}>
      <Button label="Continue" onPress={onContinue} />
    </EmptyState>
  );
}
