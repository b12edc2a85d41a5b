import { useId } from 'react';
import { ClipPath, Defs, G, Path, Svg, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '../theme/typography';

/** The distance from the top of a line of text to its baseline, as a fraction of the font size. */
const BASELINE_RATIO = 1.02;
const TEXT_ALIGNMENTS = {
  left: { textAnchor: 'start', widthFraction: 0 },
  center: { textAnchor: 'middle', widthFraction: 0.5 },
  right: { textAnchor: 'end', widthFraction: 1 },
};

function PathCommand({ path, fill = 'none', stroke, strokeWidth, dash, opacity }) {
  const strokeProps = stroke && {
    stroke,
    strokeWidth,
    strokeDasharray: dash,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return <Path d={path} fill={fill} opacity={opacity} {...strokeProps} />;
}

function TextCommand({ text, x, y, width, fontSize, color, font = 'regular', align = 'left' }) {
  const { textAnchor, widthFraction } = TEXT_ALIGNMENTS[align];
  return (
    <Text
      x={x + widthFraction * width}
      y={y + BASELINE_RATIO * fontSize}
      textAnchor={textAnchor}
      fill={color}
      fontFamily={FONT_FAMILIES[font]}
      fontSize={fontSize}
    >
      {text}
    </Text>
  );
}

function GroupCommand({ commands, matrix, clipPath }) {
  const clipId = useId();
  const content = renderCommands(commands);
  return (
    <G transform={matrix && `matrix(${matrix.join(' ')})`}>
      {clipPath && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clipPath} />
          </ClipPath>
        </Defs>
      )}
      {clipPath ? <G clipPath={`url(#${clipId})`}>{content}</G> : content}
    </G>
  );
}

const COMPONENTS_BY_KIND = { path: PathCommand, text: TextCommand, group: GroupCommand };

function renderCommands(commands) {
  return commands.map(({ kind, ...command }, index) => {
    const Command = COMPONENTS_BY_KIND[kind];
    return <Command key={index} {...command} />;
  });
}

/** Shows the draw commands of formulas and graphs: groups, SVG path data and single lines of text. */
export function SvgDrawing({ commands, width, height }) {
  return (
    <Svg width={width} height={height}>
      {renderCommands(commands)}
    </Svg>
  );
}
