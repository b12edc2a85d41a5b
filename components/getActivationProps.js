const ACTIONS = [{ name: 'activate' }];

/**
 * Returns the props with which a screen reader's double tap calls `onActivate`, without a simulated touch.
 * TalkBack sends the 'activate' action; VoiceOver calls only `onAccessibilityTap`.
 */
export function getActivationProps(onActivate) {
  return {
    accessible: true,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: () => onActivate(),
    onAccessibilityTap: () => onActivate(),
  };
}
