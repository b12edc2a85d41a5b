import { z } from 'zod';

import { defineItemType } from './defineItemType';
import { getLayoutScale, resizeToLayout } from './scaledLayout';
import { explanationSchema, getExplanation, getExplanationBlocks } from '../ask/explanation';
import { getSignTableBlocks } from '../export/signTableBlocks';
import { buildEllipsePath, buildRectanglePath } from '../geometry/pathData';
import { getGraphCommands } from '../math/graph/getGraphCommands';
import { createPlot, isPlottable } from '../math/graph/plots';
import { MAX_LATEX_LENGTH } from '../math/latex/convertLatex';
import { typesetFormula } from '../math/latex/typesetLatex';
import { getFunctionStudy, getStudyRows } from '../math/storedStudy';
import { boundsSchema } from '../records/fieldSchemas';

// A block is laid out in these units, and then scaled to its bounds.
const FONT_SIZE = 20;
const PADDING = 14;
const MIN_WIDTH = 48;
const CORNER_RADIUS = 14;
const GRAPH = { minWidth: 222, maxHeight: 260, heightRatio: 0.7, gap: 10 };
const RAW_SOURCE = { width: 232, top: 42, fontSize: 14 };
const ERROR_MARKER_SIZE = 18;

function getRawSourceCommand(latex) {
  const { width, top, fontSize } = RAW_SOURCE;
  return { kind: 'text', text: latex, x: PADDING, y: top, width, font: 'monospace', fontSize };
}

/** Returns the size `{w, h}` of a block, with its typeset `formula` if valid, and its `graphBounds` if shown. */
function layOutBlock({ latex, showsGraph }, measureText) {
  const formula = typesetFormula(latex);
  if (formula.error) {
    const { height } = measureText(getRawSourceCommand(latex));
    return { w: RAW_SOURCE.width + 2 * PADDING, h: RAW_SOURCE.top + height + PADDING };
  }
  const [width, height] = [formula.width * FONT_SIZE, formula.height * FONT_SIZE];
  if (!showsGraph || !isPlottable(latex))
    return { formula, w: Math.max(MIN_WIDTH, width + 2 * PADDING), h: height + 2 * PADDING };
  const w = Math.max(width, GRAPH.minWidth);
  const graphBounds = {
    x: PADDING,
    y: PADDING + height + GRAPH.gap,
    w,
    h: Math.min(GRAPH.maxHeight, w * GRAPH.heightRatio),
  };
  return { formula, graphBounds, w: w + 2 * PADDING, h: graphBounds.y + graphBounds.h + PADDING };
}

/** Returns the size `{w, h}` for a new block with `{latex, showsGraph}`, shrunk if wider than `maxWidth`. */
export function measureFormulaBlock(fields, measureText, maxWidth = Infinity) {
  const { w, h } = layOutBlock(fields, measureText);
  const scale = Math.min(1, maxWidth / w);
  return { w: w * scale, h: h * scale };
}

/**
 * Returns `block` with a new `latex` or `showsGraph`. It keeps its scale and position as far as `pageBounds`, if
 * any, allow. A new source clears `studyResult` and `explanation`.
 */
export function updateFormulaBlock(block, fields, { measureText, pageBounds }) {
  const updatedBlock = { ...block, ...fields };
  const layout = layOutBlock(updatedBlock, measureText);
  const previousLayout = layOutBlock(block, measureText);
  return {
    ...updatedBlock,
    bounds: resizeToLayout(block.bounds, { previousLayout, layout, pageBounds }),
    studyResult: updatedBlock.latex === block.latex ? block.studyResult : null,
    explanation: getExplanation(updatedBlock),
  };
}

function getErrorCommands(latex, colors) {
  const markerBounds = { x: PADDING, y: PADDING, w: ERROR_MARKER_SIZE, h: ERROR_MARKER_SIZE };
  const label = { kind: 'text', y: PADDING, font: 'bold', fontSize: 13, lineHeight: ERROR_MARKER_SIZE };
  return [
    { kind: 'path', path: buildEllipsePath(markerBounds), fill: colors.danger },
    {
      ...label,
      text: '!',
      x: PADDING,
      width: ERROR_MARKER_SIZE,
      align: 'center',
      color: colors.surfaceRaised,
    },
    {
      ...label,
      text: 'Check this formula',
      x: PADDING + ERROR_MARKER_SIZE + 6,
      width: 180,
      color: colors.danger,
    },
    { ...getRawSourceCommand(latex), color: colors.text },
  ];
}

function getGraphGroup(block, { x, y, w, h }, colors) {
  const plot = createPlot(block.latex, getFunctionStudy(block));
  return {
    kind: 'group',
    matrix: [1, 0, 0, 1, x, y],
    clipPath: buildRectanglePath({ x: 0, y: 0, w, h }),
    commands: getGraphCommands({
      plot,
      window: plot.window,
      size: { w, h },
      colors,
      backgroundColor: colors.surfaceRaised,
    }),
  };
}

function getDrawCommands(block, { colors, measureText }) {
  const layout = layOutBlock(block, measureText);
  const { formula, graphBounds } = layout;
  const scale = getLayoutScale(block.bounds, layout);
  const commands = formula
    ? [formula.getCommand({ x: PADDING, y: PADDING, fontSize: FONT_SIZE, color: colors.text })]
    : getErrorCommands(block.latex, colors);
  if (graphBounds) commands.push(getGraphGroup(block, graphBounds, colors));
  return [
    {
      kind: 'path',
      path: buildRectanglePath(block.bounds, CORNER_RADIUS * scale),
      fill: colors.surfaceRaised,
      stroke: formula ? colors.border : colors.danger,
    },
    { kind: 'group', matrix: [scale, 0, 0, scale, block.bounds.x, block.bounds.y], commands },
  ];
}

function getDetailBlocks(block) {
  const study = block.studyResult ? getFunctionStudy(block) : {};
  const entries = getStudyRows(study);
  const tableBlocks = study.signTable
    ? getSignTableBlocks(study.signTable, createPlot(block.latex, study).symbol)
    : [];
  return [{ kind: 'list', entries }, ...tableBlocks, ...getExplanationBlocks(getExplanation(block), entries)];
}

export const formulaBlockType = defineItemType({
  type: 'formulaBlock',
  label: 'Formula',
  parentField: 'pageId',
  nonConflictingFields: ['studyResult'],
  fields: {
    latex: z.string().max(MAX_LATEX_LENGTH),
    showsGraph: z.boolean().default(false),
    bounds: boundsSchema,
    /** Read it through `getFunctionStudy`, which checks that it is current. */
    studyResult: z.looseObject({}).nullable().default(null),
    /** Read it through `getExplanation`. */
    explanation: explanationSchema.nullable().default(null),
  },
  getPlainText: (block) => block.latex,
  getTextBlocks: (block) => [{ kind: 'math', text: block.latex }],
  getDetailBlocks,
  getDrawCommands,
});
