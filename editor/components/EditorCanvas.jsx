import { Canvas, Group, Path, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { DotGrid } from './DotGrid';
import { useSetting } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { toViewTransform } from '../../model/geometry/viewport';
import { getInkPaint } from '../../model/items/stroke';
import { useActiveTool } from '../hooks/useActiveTool';

/** Returns how the live ink is painted, or null if the pointer draws none, and tells the input controller. */
function useLiveInkPaint(editor) {
  const { colors } = useTheme();
  const { tool, options } = useActiveTool(editor);
  const [drawWithFinger] = useSetting('drawWithFinger');
  const drawsInk = useStore(editor.state, (state) => !state.pointRequest) && tool.drawsInk;
  const inkPaint = useMemo(
    () => (drawsInk ? getInkPaint({ tool: tool.id, ...options }, colors) : null),
    [drawsInk, tool, options, colors],
  );
  useEffect(() => editor.input.setConfig({ drawWithFinger, inkPaint }), [editor, drawWithFinger, inkPaint]);
  return inkPaint;
}

/** The one Skia canvas of the editor. All that moves or changes in it is a shared value. */
export const EditorCanvas = memo(function EditorCanvas({ editor }) {
  const { colors } = useTheme();
  const { viewport } = editor.view;
  const { slots, clip, setViewport } = editor.layers;
  const isUnbounded = useStore(editor.state, (state) => state.surface?.isUnbounded);
  const inkPaint = useLiveInkPaint(editor);
  const transform = useDerivedValue(() => toViewTransform(viewport.get()));
  useAnimatedReaction(
    () => ({ ...viewport.get() }),
    (currentViewport) => scheduleOnRN(setViewport, currentViewport),
  );

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      {isUnbounded && <DotGrid viewport={viewport} color={colors.paperDot} />}
      <Group transform={transform}>
        <Picture picture={slots.background.sharedPicture} />
        <Group clip={clip}>
          <Picture picture={slots.scene.sharedPicture} />
          {inkPaint && (
            <Path
              path={editor.input.livePath}
              color={inkPaint.color}
              opacity={inkPaint.opacity}
              style={inkPaint.isOutline ? 'fill' : 'stroke'}
              strokeWidth={inkPaint.width}
              strokeCap="round"
              strokeJoin="round"
            />
          )}
        </Group>
        <Picture picture={slots.preview.sharedPicture} />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1 } });
