import { View } from 'react-native';

import { PageThumbnail } from './PageThumbnail';
import { ToolButton } from './ToolRow';
import { useLayout } from '../../../components/hooks/useLayout';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { RADII, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

const SHUTTER_SIZE = 76;

/** The photo library, the shutter, and the last accepted page, which opens the review. */
export function CameraControls({ scanner, canCapture, onCapture }) {
  const styles = useStyles();
  const hasSidePanel = useLayout().isLandscapePhone;
  const { pages, noun } = scanner;
  return (
    <View style={hasSidePanel ? styles.column : styles.row}>
      <ToolButton icon="image-multiple-outline" label="Photos" onPress={scanner.pickPhotos} />
      <Touchable aria-label="Take picture" disabled={!canCapture} onPress={onCapture} style={styles.shutter}>
        <View style={styles.shutterCore} />
      </Touchable>
      <View style={styles.lastPage}>
        {pages.length > 0 && (
          <PageThumbnail
            page={pages.at(-1)}
            pageNumber={pages.length}
            label={`Review ${formatCount(pages.length, noun)}`}
            onPress={scanner.showReview}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flexGrow: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.capsuleText,
    borderRadius: RADII.pill,
  },
  shutterCore: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.capsuleText },
  lastPage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
