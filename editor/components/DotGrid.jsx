import { Fill, Shader, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { PAPER_SPACING } from '../../model/items/paper';

const MIN_VIEW_SPACING = 18;
const DOT_SHADER_SOURCE = `
uniform float2 offset;
uniform float spacing;
uniform float4 color;
half4 main(float2 position) {
  float2 fromDot = mod(position - offset + spacing / 2, spacing) - spacing / 2;
  return half4(color * (1 - smoothstep(0.8, 1.4, length(fromDot))));
}`;

/** The endless dot paper of an unbounded page. Dots thin out as the view zooms out. */
export function DotGrid({ viewport, color }) {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(DOT_SHADER_SOURCE), []);
  const colorComponents = useMemo(() => [...Skia.Color(color)], [color]);
  const uniforms = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    let spacing = PAPER_SPACING * scale;
    while (spacing < MIN_VIEW_SPACING) spacing *= 2;
    return { offset: [x % spacing, y % spacing], spacing, color: colorComponents };
  });
  return (
    <Fill>
      <Shader source={effect} uniforms={uniforms} />
    </Fill>
  );
}
