import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TILE_LABEL_HEIGHT } from '../../../components/SurfaceTile';

/** The buttons at the end of the frame strip. Only a horizontal strip can be hidden. */
export function StripButtons({ isVertical, onAdd, onShowGrid, onCollapse }) {
  const secondaryAction = isVertical
    ? { icon: 'view-grid-outline', label: 'All frames', onPress: onShowGrid }
    : { icon: 'chevron-up', label: 'Hide frames', onPress: onCollapse };
  return (
    <View style={[styles.row, !isVertical && styles.besideThumbnails]}>
      <IconButton icon="plus" label="Add frame" background="surfaceRaised" onPress={onAdd} />
      <IconButton {...secondaryAction} color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  besideThumbnails: { marginBottom: TILE_LABEL_HEIGHT },
});
