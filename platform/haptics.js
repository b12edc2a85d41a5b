import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** `playImpact` confirms a primary action; `playSelection` marks a change of choice. */
export const haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  playSelection: () => selectionAsync(),
};
