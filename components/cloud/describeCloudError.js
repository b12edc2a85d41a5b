import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { describeAllowance } from './cloudMessages';

export const NOT_CHARGED = 'No credits were used.';

/** How a limit is counted, by the payload field that exceeded it. */
const LIMIT_UNITS = {
  question: 'characters in a question',
  latex: 'characters in a formula',
  source: 'characters of code',
  stdin: 'characters of input',
  text: 'characters of text from one page',
  images: 'images at a time',
  pages: 'PDF pages at a time',
  surfaces: 'frames or pages at a time',
  history: 'follow-up questions',
};

function describeLimit({ field, maximum }) {
  const unit = LIMIT_UNITS[field];
  return unit
    ? `The limit is ${maximum.toLocaleString('en')} ${unit}.`
    : 'Choose fewer pages or a smaller area.';
}

function describeRateLimit({ retryAt }) {
  return `Try again after ${format(roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' }), 'HH:mm')}. ${NOT_CHARGED}`;
}

const DEFAULT_DESCRIPTION = {
  icon: 'alert-circle-outline',
  title: 'Something went wrong',
  message: 'Try again in a moment.',
  retryLabel: 'Retry',
};

const DESCRIPTIONS_BY_CODE = {
  'no-connection': {
    icon: 'cloud-off-outline',
    title: 'No connection',
    message: 'Connect to the internet and try again.',
  },
  'request-timeout': { icon: 'timer-sand', title: 'That took too long', message: NOT_CHARGED },
  'sign-in-required': {
    icon: 'account-outline',
    title: 'Sign in again',
    message: 'Your sign-in has expired.',
    retryLabel: 'Sign in',
  },
  'sign-in-failed': { title: 'Couldn’t sign in', message: 'Apple sign-in did not finish. Try again.' },
  'apple-account-mismatch': {
    title: 'That’s a different Apple account',
    message: 'Nothing was deleted. Use the Apple account that you signed in to Nibfolio with.',
  },
  'plan-required': {
    icon: 'lock-outline',
    title: 'Not in your plan',
    message: NOT_CHARGED,
    retryLabel: 'See plans',
  },
  'allowance-exhausted': {
    title: 'Not enough credits',
    getMessage: (details, entitlement) => describeAllowance(entitlement),
    retryLabel: null,
  },
  'rate-limited': { icon: 'timer-sand', title: 'Too many attempts', getMessage: describeRateLimit },
  'too-large': { title: 'Too much to send', getMessage: describeLimit, retryLabel: null },
  'invalid-request': {
    title: 'This can’t be sent',
    message: 'Part of it is empty or unreadable.',
    retryLabel: null,
  },
  'provider-busy': { title: 'The AI service is busy', message: `Try again in a moment. ${NOT_CHARGED}` },
  'provider-error': { title: 'The AI service isn’t responding', message: NOT_CHARGED },
  'model-refused': {
    title: 'The AI declined to answer',
    getMessage: (details, entitlement) => `${NOT_CHARGED} ${describeAllowance(entitlement)}`,
    retryLabel: null,
  },
  'bad-reply': { title: 'The answer wasn’t usable', message: NOT_CHARGED },
  'reply-rejected': { title: 'The answer wasn’t usable', message: 'Try again, or update the app.' },
  'no-result': {
    title: 'No maths found',
    message: `Circle one whole formula and try again. ${NOT_CHARGED}`,
    retryLabel: null,
  },
  'sandbox-failed': { title: 'Your code couldn’t be run', message: `The sandbox failed. ${NOT_CHARGED}` },
  'trial-used': { title: 'Trial already used', message: 'This Apple account has had its free trial.' },
  'store-failed': {
    title: 'The App Store couldn’t finish that',
    message: 'Check your connection and payment details, then try again.',
  },
  'store-unavailable': {
    title: 'Couldn’t check your plan',
    message: 'The App Store isn’t responding. Try again soon.',
  },
  'purchase-unconfirmed': {
    title: 'Your plan isn’t active yet',
    message:
      'The purchase went through, but we couldn’t confirm it. Choose Restore purchases when you’re online.',
  },
  'purchase-invalid': {
    title: 'Purchase not found',
    message: 'The App Store has no record of this subscription.',
  },
  'purchase-other-account': {
    title: 'Bought for another account',
    message: 'Sign in to Nibfolio with the Apple account that you used when you subscribed.',
  },
};

/** Returns `{icon, title, message, retryLabel}` for a cloud, sign-in or billing error. `retryLabel` may be null. */
export function describeCloudError(error, entitlement) {
  const { getMessage, ...description } = { ...DEFAULT_DESCRIPTION, ...DESCRIPTIONS_BY_CODE[error.code] };
  return getMessage ? { ...description, message: getMessage(error.details, entitlement) } : description;
}
