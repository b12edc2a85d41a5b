import { formatPathGeometry, renderSvgPath } from './renderSvgPath';
import { renderSvgText } from './renderSvgText';
import { buildRectanglePath } from '../../model/geometry/pathData';
import { LIGHT_COLORS } from '../../theme/colors';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

/** Half a frame, because a slice overruns by its last command, and a first text layout is slow. */
const SLICE_MS = 8;

function getMissingImageCommands({ x, y, w, h }) {
  const fontSize = Math.min(14, w / 12, h / 2);
  return [
    { kind: 'path', path: buildRectanglePath({ x, y, w, h }), fill: LIGHT_COLORS.control },
    {
      kind: 'text',
      text: 'Image not downloaded',
      x,
      y: y + h / 2 - fontSize,
      width: w,
      align: 'center',
      font: 'medium',
      fontSize,
      lineHeight: 2 * fontSize,
      color: LIGHT_COLORS.secondaryText,
    },
  ];
}

/**
 * Renders draw commands (see `DrawCommand`) as SVG, yielding between them. A list of commands may be any
 * iterable. `loadImageUri(fileName)` resolves to a data URI, or to null if the file is not on this device.
 */
export function createSvgRenderer({ fontProvider, loadImageUri }) {
  const yieldIfDue = createTimeSlicer(SLICE_MS);
  let clipCount = 0;

  async function renderImage({ fileName, bounds }) {
    const uri = await loadImageUri(fileName);
    if (!uri) return renderCommands(getMissingImageCommands(bounds));
    const { x, y, w, h } = bounds;
    return `<image x="${x}" y="${y}" width="${w}" height="${h}" preserveAspectRatio="none" href="${uri}"/>`;
  }

  function clipContent(content, clipPath) {
    clipCount += 1;
    const id = `clip${clipCount}`;
    return `<clipPath id="${id}"><path ${formatPathGeometry(clipPath)}/></clipPath><g clip-path="url(#${id})">${content}</g>`;
  }

  async function renderGroup({ commands, matrix, clipPath, opacity }) {
    const content = await renderCommands(commands);
    const attributes = [
      matrix && ` transform="matrix(${matrix.join(' ')})"`,
      opacity < 1 && ` opacity="${opacity}"`,
    ];
    return `<g${attributes.filter(Boolean).join('')}>${clipPath ? clipContent(content, clipPath) : content}</g>`;
  }

  const renderersByKind = {
    path: renderSvgPath,
    text: (command) => renderSvgText(command, fontProvider),
    image: renderImage,
    group: renderGroup,
  };

  async function renderCommands(commands) {
    const elements = [];
    for (const command of commands) {
      elements.push(await renderersByKind[command.kind](command));
      await yieldIfDue();
    }
    return elements.join('');
  }

  return {
    /** Resolves to an `<svg>` element that shows `commands` from the origin to `size` (`{w, h}`). */
    async renderSvg(commands, { w, h }) {
      const content = await renderCommands(commands);
      return `<svg viewBox="0 0 ${w} ${h}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
    },
  };
}
