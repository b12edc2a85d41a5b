import { z } from 'zod';

import { defineItemType } from './defineItemType';
import { getLayoutScale, resizeToLayout } from './scaledLayout';
import { LIMITS } from '../../functions/contract/payloads';
import {
  codeRunSchema,
  describeOutcome,
  isRunStale,
  STALE_NOTICE,
  TRUNCATION_NOTICE,
} from '../code/codeRuns';
import { LANGUAGES } from '../code/languages';
import { layOutCodeBlock, MAX_SOURCE_LINE_COUNT } from '../code/layOutCodeBlock';
import { isListingPartial } from '../code/layOutListing';
import { boundsSchema } from '../records/fieldSchemas';

export const MAX_CODE_LENGTH = LIMITS.codeLength;

/** Returns `block` with `fields`, resized to its new content. */
export function updateCodeBlock(block, fields, { measureText, pageBounds }) {
  const updatedBlock = { ...block, ...fields };
  const [previousLayout, layout] = [block, updatedBlock].map((version) =>
    layOutCodeBlock(version, measureText),
  );
  return { ...updatedBlock, bounds: resizeToLayout(block.bounds, { previousLayout, layout, pageBounds }) };
}

function getDrawCommands(block, { colors, measureText }) {
  const layout = layOutCodeBlock(block, measureText);
  const scale = getLayoutScale(block.bounds, layout);
  const matrix = [scale, 0, 0, scale, block.bounds.x, block.bounds.y];
  return [{ kind: 'group', matrix, commands: layout.getCommands(colors) }];
}

const isSourceDrawnInFull = ({ source }) => !isListingPartial(source, MAX_SOURCE_LINE_COUNT);
const createSourceBlock = ({ source, language }) => ({ kind: 'code', text: source, language });

function createStreamBlocks(label, text) {
  if (!text.trim()) return [];
  return [
    { kind: 'label', text: label },
    { kind: 'code', text },
  ];
}

function createRunBlocks(run, program) {
  const notices = [
    `${describeOutcome(run).label}.`,
    run.isTruncated && TRUNCATION_NOTICE,
    isRunStale(run, program) && STALE_NOTICE,
  ];
  return [
    ...createStreamBlocks('Output', run.stdout),
    ...createStreamBlocks('Errors', run.stderr),
    { kind: 'note', text: notices.filter(Boolean).join(' ') },
  ];
}

export const codeBlockType = defineItemType({
  type: 'codeBlock',
  label: 'Code',
  parentField: 'pageId',
  nonConflictingFields: ['lastRun'],
  fields: {
    language: z.enum(Object.keys(LANGUAGES)),
    source: z.string().max(MAX_CODE_LENGTH),
    stdin: z.string().max(MAX_CODE_LENGTH),
    lastRun: codeRunSchema.nullable(),
    bounds: boundsSchema,
  },
  getPlainText: (block) => block.source,
  getTextBlocks: (block) => (isSourceDrawnInFull(block) ? [createSourceBlock(block)] : []),
  getDetailBlocks: (block) => [
    ...(isSourceDrawnInFull(block) ? [] : [createSourceBlock(block)]),
    ...createStreamBlocks('Input', block.stdin),
    ...(block.lastRun ? createRunBlocks(block.lastRun, block) : []),
  ],
  getDrawCommands,
});
