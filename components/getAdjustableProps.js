const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props with which a screen reader adjusts a dragged control. `onStep` receives 1 or -1. */
export function getAdjustableProps({ label, minimum, maximum, value, onStep }) {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': minimum,
    'aria-valuemax': maximum,
    'aria-valuenow': value,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
