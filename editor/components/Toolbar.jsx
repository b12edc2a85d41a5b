import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToolPopover } from './ToolPopover';
import { ToolSlots } from './ToolSlots';
import { AppText } from '../../components/AppText';
import { Capsule } from '../../components/Capsule';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { CAPSULE_HEIGHT, SPACING } from '../../theme/metrics';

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

export function Toolbar({ editor, availableWidth }) {
  const pointRequest = useStore(editor.state, (state) => state.pointRequest);
  const isTyping = useStore(editor.state, (state) => state.textEditing !== null);
  const insets = useSafeAreaInsets();
  if (isTyping) return null;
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
