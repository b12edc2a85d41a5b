/** Returns the available ones of the editor `actions` as entries for `MenuSheet` or `ActionBar`. */
export function bindActions(actions, editor) {
  return actions
    .filter((action) => action.isAvailable?.(editor) ?? true)
    .map((action) => ({ ...action, onPress: () => action.run(editor) }));
}
