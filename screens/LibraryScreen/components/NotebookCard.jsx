import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { NotebookCover } from '../../../components/NotebookCover';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../../theme/notebookKinds';
import { formatRelativeDate } from '../../../utils/formatting';

export const NotebookCard = memo(function NotebookCard({ notebook, editedAt, now, onOpen, onShowMenu }) {
  const { label, icon, color } = KIND_PRESENTATIONS[notebook.kind];
  const editedText = formatRelativeDate(editedAt, now);
  return (
    <View testID="notebook-card" style={styles.card}>
      <Touchable
        aria-label={`${notebook.title}, ${label}, ${editedText}`}
        onPress={() => onOpen(notebook)}
        onLongPress={() => onShowMenu(notebook)}
      >
        <NotebookCover notebook={notebook} />
        <View style={styles.labels}>
          <AppText variant="label" numberOfLines={2}>
            {notebook.title}
          </AppText>
          <View style={styles.details}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" color="secondaryText" style={styles.detailText}>
              {label} · {editedText}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        size={20}
        color="secondaryText"
        label={`Options for ${notebook.title}`}
        onPress={() => onShowMenu(notebook)}
        style={styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingBottom: SPACING.lg },
  labels: { paddingTop: SPACING.sm, paddingRight: SPACING.xl },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detailText: { flexShrink: 1 },
  menu: { position: 'absolute', right: 0, bottom: SPACING.md, alignItems: 'flex-end', paddingRight: 2 },
});
