import { PLAN_NAMES } from './cloudMessages';
import { Badge } from '../Badge';

/** A badge in the color of a paid plan. */
export function PlanBadge({ planId, label = PLAN_NAMES[planId] }) {
  return <Badge label={label} background={planId === 'pro' ? 'mentor' : 'accentFill'} />;
}
