import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A sheet of actions: `[{label, icon, onPress, detail?, isDestructive?, isSelected?, disabled?}]`.
 * Falsy entries are skipped. The sheet closes before the chosen action runs.
 */
export function MenuSheet({ title, subtitle, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            aria-selected={action.isSelected}
            icon={action.icon}
            title={action.label}
            detail={action.detail}
            color={action.isDestructive ? 'danger' : 'text'}
            disabled={action.disabled}
            onPress={() => runAction(action)}
          >
            {action.isSelected && <Icon name="check" color="accentText" />}
          </ListRow>
        ))}
      </ListGroup>
    </Sheet>
  );
}
