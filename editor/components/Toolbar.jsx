import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Capsule } from '../../components/Capsule';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { useLayout } from '../../components/hooks/useLayout';
import { Icon } from '../../components/Icon';
import { ICON_SLOT_WIDTH, IconBar } from '../../components/IconBar';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { CAPSULE_HEIGHT, SPACING } from '../../theme/metrics';
import { bindActions } from '../bindActions';
import { INSERT_ACTIONS } from '../registry';
import { ToolPopover } from './ToolPopover';

const MAX_PHONE_SLOT_COUNT = 7;

export function PointRequestBar({ message, onCancel }) {
  useHardwareBack(onCancel);
  return (
    <Capsule role="status" style={styles.request}>
      <Icon name="gesture-tap" color="capsuleLink" />
      <AppText variant="label" color="capsuleText" style={styles.requestText}>
        {message}
      </AppText>
      <IconButton icon="close" label="Cancel" color="capsuleText" onPress={onCancel} />
    </Capsule>
  );
}

function ToolSlots({ editor, availableWidth }) {
  const toolId = useStore(editor.state, (state) => state.toolId);
  const { isTablet } = useLayout();
  const fittingSlotCount = Math.floor((availableWidth - 4 * SPACING.sm) / ICON_SLOT_WIDTH);
  const toolSlotCount = Math.max(
    1,
    Math.min(fittingSlotCount, isTablet ? Infinity : MAX_PHONE_SLOT_COUNT) - 1,
  );
  const toolSlots = editor.tools.map(({ id, label, icon }) => ({
    id,
    label,
    icon,
    onPress: () => editor.chooseTool(id),
  }));

  // An active tool that has no slot of its own takes the last one.
  const lastSlotIndex = Math.max(
    toolSlotCount - 1,
    toolSlots.findIndex((slot) => slot.id === toolId),
  );
  const shownSlots = toolSlots.filter((_, index) => index < toolSlotCount - 1 || index === lastSlotIndex);

  function showInsertMenu() {
    const overflowSlots = toolSlots.filter((slot) => !shownSlots.includes(slot));
    editor.overlays.showOverlay(MenuSheet, {
      title: 'Insert',
      actions: [...overflowSlots, ...bindActions(INSERT_ACTIONS, editor)],
    });
  }

  return (
    <IconBar
      slots={[...shownSlots, { id: 'insert', label: 'Insert', icon: 'plus', onPress: showInsertMenu }]}
      selectedId={toolId}
    />
  );
}

export function Toolbar({ editor, availableWidth }) {
  const pointRequest = useStore(editor.state, (state) => state.pointRequest);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + SPACING.md }]}>
      {pointRequest ? (
        <PointRequestBar message={pointRequest.message} onCancel={editor.cancelPointRequest} />
      ) : (
        <>
          <ToolPopover editor={editor} />
          <ToolSlots editor={editor} availableWidth={availableWidth} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  request: {
    minHeight: CAPSULE_HEIGHT,
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  requestText: { flexShrink: 1 },
});
