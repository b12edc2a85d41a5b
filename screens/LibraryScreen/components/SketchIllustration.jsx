import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useLayout } from '../../../components/hooks/useLayout';
import { useTheme } from '../../../context/ThemeContext';
import { FONT_FAMILIES } from '../../../theme/typography';

const SIZE = { width: 290, height: 202 };
/** In a lower window the picture shrinks, so that the buttons below it clear the tab bar. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 780;
const COMPACT_SCALE = 0.55;

function buildImagePlaceholderPath(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}zl${width} ${height}m0 ${-height}l${-width} ${height}`;
}

function Handwriting({ size = 11, children, ...position }) {
  const { colors } = useTheme();
  return (
    <Text
      {...position}
      fontFamily={FONT_FAMILIES.handwriting}
      fontSize={size}
      fill={colors.ink.black}
      stroke="none"
    >
      {children}
    </Text>
  );
}

function SketchedScreen({ transform, buttonLabel, children }) {
  const { colors } = useTheme();
  return (
    <G
      transform={transform}
      fill="none"
      stroke={colors.ink.black}
      strokeWidth={0.9}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect x={-2} y={1} width={94} height={194} rx={12} fill={colors.shadow} opacity={0.05} stroke="none" />
      <Rect width={90} height={190} rx={10} fill={colors.pageBackground} stroke={colors.border} />
      <Rect x={9} y={160} width={72} height={17} fill={colors.ink.orange} fillOpacity={0.28} />
      <Handwriting x={45} y={172} textAnchor="middle">
        {buttonLabel}
      </Handwriting>
      {children}
    </G>
  );
}

/** Three sketched phone screens, fanned out. */
export function SketchIllustration() {
  const { colors } = useTheme();
  const scale = useLayout().height < MIN_FULL_SIZE_WINDOW_HEIGHT ? COMPACT_SCALE : 1;
  return (
    <Svg
      aria-hidden
      width={SIZE.width * scale}
      height={SIZE.height * scale}
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
    >
      <SketchedScreen transform="translate(6 30) rotate(-9) scale(0.88)" buttonLabel="Save">
        <Handwriting x={9} y={28} size={15}>
          New plant
        </Handwriting>
        <Circle cx={45} cy={62} r={20} />
        <Handwriting x={45} y={65} textAnchor="middle">
          photo
        </Handwriting>
        <Path d="M9 98h72v14h-72zM9 124h72v14h-72z" />
      </SketchedScreen>
      <SketchedScreen transform="translate(206 17) rotate(9) scale(0.88)" buttonLabel="Water now">
        <Path d={`${buildImagePlaceholderPath(9, 20, 72, 62)}M9 108h66M9 115h48`} />
        <Handwriting x={9} y={99} size={15}>
          Monstera
        </Handwriting>
        {[19, 45, 71].map((x) => (
          <Circle key={x} cx={x} cy={137} r={9} />
        ))}
      </SketchedScreen>
      <SketchedScreen transform="translate(100 3)" buttonLabel="+ Add plant">
        <Handwriting x={9} y={28} size={17}>
          My plants
        </Handwriting>
        <Path d="M9 36h72v12h-72z" />
        <Rect
          x={5}
          y={54}
          width={80}
          height={31}
          rx={4}
          fill={colors.link}
          fillOpacity={0.16}
          stroke={colors.link}
        />
        {['Monstera', 'Basil', 'Fig tree'].map((name, index) => (
          <G key={name} transform={`translate(0 ${58 + index * 33})`}>
            <Path d={`${buildImagePlaceholderPath(9, 0, 23, 23)}M39 15h38M39 20h26`} />
            <Handwriting x={39} y={9}>
              {name}
            </Handwriting>
          </G>
        ))}
      </SketchedScreen>
    </Svg>
  );
}
