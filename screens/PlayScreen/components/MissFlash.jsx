import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Capsule } from '../../../components/Capsule';
import { FadeView } from '../../../components/FadeView';
import { getBoundsStyle } from '../../../components/getBoundsStyle';
import { createStylesHook } from '../../../context/ThemeContext';
import { expandBounds } from '../../../model/geometry/bounds';
import { toViewBounds } from '../../../model/geometry/viewport';
import { CAPSULE_HEIGHT, RADII, SPACING } from '../../../theme/metrics';

const TAP_MARK_RADIUS = 20;

/** Marks a missed tap and reveals every tappable area of the frame. */
export function MissFlash({ missPoint, hotspots, viewport, canGoBack }) {
  const styles = useStyles();
  const tapBounds = expandBounds(toViewBounds(viewport, { ...missPoint, w: 0, h: 0 }), TAP_MARK_RADIUS);
  return (
    <FadeView style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.tapMark, getBoundsStyle(tapBounds)]} />
      {hotspots.map((hotspot) => (
        <View
          key={hotspot.id}
          testID="hotspot-flash"
          style={[styles.hotspot, getBoundsStyle(toViewBounds(viewport, hotspot.bounds))]}
        />
      ))}
      {hotspots.length === 0 && (
        <Capsule role="status" style={styles.notice}>
          <AppText variant="label" color="capsuleText">
            {canGoBack
              ? 'No links here. Swipe right to go back.'
              : 'No links yet. Add one with the Link tool.'}
          </AppText>
        </Capsule>
      )}
    </FadeView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  tapMark: { borderRadius: RADII.pill, backgroundColor: colors.text, opacity: 0.15 },
  hotspot: {
    borderWidth: 2.5,
    borderColor: colors.link,
    borderRadius: 10,
    backgroundColor: `${colors.link}2E`,
  },
  notice: { marginBottom: CAPSULE_HEIGHT, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
}));
