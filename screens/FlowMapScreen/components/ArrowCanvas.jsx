import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useServices } from '../../../context/ServicesContext';
import { toViewTransform } from '../../../model/geometry/viewport';
import { schedulePictureDisposal } from '../../../services/rendering/schedulePictureDisposal';
import { recordPicture } from '../../../services/rendering/skiaCanvas';

/** Fills its parent with draw `commands`, moved by the shared value `viewport`. It takes no touches. */
export const ArrowCanvas = memo(function ArrowCanvas({ commands, viewport }) {
  const { renderer } = useServices();
  const picture = useMemo(
    () => recordPicture((canvas) => renderer.drawCommands(canvas, commands)),
    [renderer, commands],
  );
  const transform = useDerivedValue(() => toViewTransform(viewport.get()));

  useEffect(() => () => schedulePictureDisposal(picture), [picture]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group transform={transform}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' }, canvas: { flex: 1 } });
