import { format } from 'date-fns/format';

import { formatCount } from '../../utils/formatting';

export const PLAN_NAMES = { free: 'Free', plus: 'Plus', pro: 'Pro' };

export const RETENTION_STATEMENT =
  'It goes through our server to OpenAI. We keep nothing. OpenAI may keep it for up to 30 days to check for abuse, and does not train on it.';

export const CLOUD_UNAVAILABLE = {
  title: 'Cloud features are unavailable',
  message:
    'This copy of Nibfolio is not connected to a server. Writing, drawing, PDFs and recording all work.',
};

export function formatDay(timestamp) {
  return format(timestamp, 'd MMMM');
}

/** Says how many credits are left and when that changes. */
export function describeAllowance({ creditsLeft, isTrial, periodEnd, willRenew }) {
  const balance = `${creditsLeft === 0 ? 'No credits' : formatCount(creditsLeft, 'credit')} left.`;
  if (periodEnd === null) return balance;
  if (willRenew) return `${balance} Credits reset on ${formatDay(periodEnd)}.`;
  return `${balance} Your ${isTrial ? 'trial' : 'plan'} ends on ${formatDay(periodEnd)}.`;
}
