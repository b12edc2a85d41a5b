import { MenuSheet } from '../../components/MenuSheet';

/** Returns the bound `actions` for a narrow bar: labels lose their icons, and one menu replaces the secondary actions. */
export function collapseActions(actions, overlays) {
  const menuActions = actions.filter((action) => action.isSecondary);
  const menuButton = {
    label: 'More actions',
    icon: 'dots-horizontal',
    isIconOnly: true,
    onPress: () => overlays.showOverlay(MenuSheet, { title: 'Selection', actions: menuActions }),
  };
  return actions.flatMap((action) => {
    if (action === menuActions[0]) return [menuButton];
    if (action.isSecondary) return [];
    return [action.isIconOnly ? action : { ...action, icon: undefined }];
  });
}
