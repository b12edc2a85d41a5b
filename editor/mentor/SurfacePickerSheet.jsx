import { useState } from 'react';
import { View } from 'react-native';

import { getScopeLabels } from './scopeLabels';
import { Button } from '../../components/Button';
import { useSheetListSize } from '../../components/hooks/useSheetListSize';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { GRID_TILE_SIZES } from '../../components/SurfaceGrid';
import { SurfaceTile } from '../../components/SurfaceTile';
import { createStylesHook } from '../../context/ThemeContext';
import { LIMITS } from '../../functions/contract/payloads';
import { getSurfaceName } from '../../services/mentor/loadCritiqueParts';
import { RADII } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';

const MAX_COUNT = LIMITS.surfaceCount;
const HEIGHT_FRACTION = 0.55;

/** Closes with the ids of the chosen `surfaces`: at least one, and no more than fit in one critique. */
export function SurfacePickerSheet({ surfaces, initialIds, onClose }) {
  const styles = useStyles();
  const [ids, setIds] = useState(initialIds);
  const { noun } = getScopeLabels(surfaces[0]);
  const tileSize = GRID_TILE_SIZES[surfaces[0].type];
  const columnCount = Math.floor(useSheetListSize(HEIGHT_FRACTION).width / tileSize.width);
  const exceedsLimit = surfaces.length > MAX_COUNT;

  function renderTile({ item: surface }) {
    const isChosen = ids.includes(surface.id);
    return (
      <SurfaceTile
        {...tileSize}
        role="checkbox"
        aria-checked={isChosen}
        surface={surface}
        name={getSurfaceName(surface, surfaces)}
        isActive={isChosen}
        disabled={!isChosen && ids.length === MAX_COUNT}
        onPress={() => setIds(isChosen ? ids.filter((id) => id !== surface.id) : [...ids, surface.id])}
      >
        <View style={styles.mark}>
          <Icon
            name={isChosen ? 'check-circle' : 'circle-outline'}
            color={isChosen ? 'accent' : 'secondaryText'}
          />
        </View>
      </SurfaceTile>
    );
  }

  return (
    <Sheet
      title={`Choose ${noun}s`}
      subtitle={
        exceedsLimit && `The mentor reads up to ${MAX_COUNT} of your ${surfaces.length} ${noun}s at a time.`
      }
      isContentDraggable={false}
      secondaryAction={
        ids.length > 0 ? (
          <Button variant="secondary" label="Clear" onPress={() => setIds([])} />
        ) : (
          <Button
            variant="secondary"
            label={exceedsLimit ? `Select first ${MAX_COUNT}` : 'Select all'}
            onPress={() => setIds(surfaces.slice(0, MAX_COUNT).map(({ id }) => id))}
          />
        )
      }
      action={
        <Button
          label={`Use ${formatCount(ids.length, noun)}`}
          disabled={ids.length === 0}
          onPress={() => onClose(ids)}
        />
      }
    >
      <SheetList
        data={surfaces}
        numColumns={columnCount}
        heightFraction={HEIGHT_FRACTION}
        contentHeight={Math.ceil(surfaces.length / columnCount) * tileSize.height}
        keyExtractor={({ id }) => id}
        renderItem={renderTile}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    position: 'absolute',
    top: 2,
    right: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
