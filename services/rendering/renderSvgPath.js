import { CLOSE, CUBIC_TO, LINE_TO, MOVE_TO, QUAD_TO } from '../../model/geometry/pathData';

/** The precision of stored ink. */
const STEPS_PER_UNIT = 32;
const RELATIVE_VERBS = { [MOVE_TO]: 'm', [LINE_TO]: 'l', [QUAD_TO]: 'q', [CUBIC_TO]: 'c', [CLOSE]: 'z' };

/** Returns path data in whole, relative steps, which is half as long as decimals and much faster to format. */
function formatSegments(segments) {
  const tokens = [];
  let currentX = 0;
  let currentY = 0;
  let startX = 0;
  let startY = 0;
  for (const segment of segments) {
    const verb = segment[0];
    let x = startX;
    let y = startY;
    tokens.push(RELATIVE_VERBS[verb]);
    for (let index = 1; index < segment.length; index += 2) {
      x = Math.round(segment[index] * STEPS_PER_UNIT);
      y = Math.round(segment[index + 1] * STEPS_PER_UNIT);
      tokens.push(x - currentX, y - currentY);
    }
    currentX = x;
    currentY = y;
    if (verb === MOVE_TO) {
      startX = x;
      startY = y;
    }
  }
  return tokens.join(' ');
}

/** Returns the attributes that give a `<path>` element the geometry of a draw command's `path`. */
export function formatPathGeometry(path) {
  if (!Array.isArray(path)) return `d="${path}"`;
  return `transform="scale(${1 / STEPS_PER_UNIT})" d="${formatSegments(path)}"`;
}

/** Ignores `blur`: a print engine would turn the filtered area into a bitmap. */
export function renderSvgPath({ path, fill = 'none', stroke, strokeWidth = 1, dash, opacity = 1 }) {
  const scale = Array.isArray(path) ? STEPS_PER_UNIT : 1;
  const attributes = [
    `fill="${fill}"`,
    stroke && `stroke="${stroke}" stroke-width="${strokeWidth * scale}"`,
    dash && `stroke-dasharray="${dash.map((length) => length * scale).join(' ')}"`,
    opacity < 1 && `fill-opacity="${opacity}" stroke-opacity="${opacity}"`,
  ];
  return `<path ${attributes.filter(Boolean).join(' ')} ${formatPathGeometry(path)}/>`;
}
