// A question that the mentor pinned to a frame or page. `anchor` is the tip of its pin.
import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { LIMITS, NOTE_STATUSES } from '../../functions/contract/payloads';
import { MAX_NOTE_LENGTH } from '../../functions/contract/replies';
import { buildRectanglePath } from '../geometry/pathData';
import { transformPoint } from '../geometry/transform';
import { pointSchema, timestampSchema } from '../records/fieldSchemas';

export const MAX_REPLY_LENGTH = LIMITS.remarkLength;
export const PIN_SIZE = { w: 46, h: 28 };
/** A mortarboard, centered on the origin. */
const MENTOR_ICON_PATH =
  'M0 -5.5L7.5 -1.5V3.5H6.3V-0.9L0 2.5L-7.5 -1.5ZM-4.6 1.3L0 3.8L4.6 1.3V3.8L0 6.3L-4.6 3.8Z';

const isDismissed = (note) => note.status === 'dismissed';

function getPinBounds({ anchor }) {
  return { x: anchor.x, y: anchor.y - PIN_SIZE.h, ...PIN_SIZE };
}

function getPinCommands(note, colors) {
  const { x, y, w, h } = getPinBounds(note);
  const radius = h / 2;
  return [
    { kind: 'path', path: buildRectanglePath({ x, y, w, h }, radius), fill: colors.mentor },
    {
      kind: 'path',
      path: buildRectanglePath({ x, y: y + radius, w: radius, h: radius }, 3),
      fill: colors.mentor,
    },
    {
      kind: 'group',
      matrix: [1, 0, 0, 1, x + radius, y + radius],
      commands: [{ kind: 'path', path: MENTOR_ICON_PATH, fill: colors.onAccent }],
    },
    {
      kind: 'text',
      text: String(note.number),
      x: x + w - h,
      y,
      width: h,
      align: 'center',
      font: 'bold',
      fontSize: 13,
      lineHeight: h,
      maxLines: 1,
      color: colors.onAccent,
    },
  ];
}

function getQuestionBlocks({ number, status, text, reply }) {
  return [
    { kind: 'label', text: `Mentor question ${number}${status === 'checked' ? ' (checked)' : ''}` },
    { kind: 'paragraph', text },
    { kind: 'quote', text: reply, source: 'Your reply' },
  ];
}

export const mentorNoteType = defineItemType({
  type: 'mentorNote',
  label: 'Mentor question',
  parentField: 'parentId',
  nonConflictingFields: ['status'],
  fields: {
    kind: z.literal('question'),
    anchor: pointSchema,
    text: z.string().min(1).max(MAX_NOTE_LENGTH),
    createdAt: timestampSchema,
    /** Counts up through the notebook, and is shown on the pin. */
    number: z.int().positive(),
    /** A dismissed note stays stored, so that the mentor does not ask it again. */
    status: z.enum(NOTE_STATUSES),
    reply: z.string().max(MAX_REPLY_LENGTH),
  },
  isSelectable: false,
  isEditorOnly: true,
  isDrawnByOverlay: true,
  exportOptionLabel: 'Mentor notes',
  getLayer: () => LAYERS.link,
  getBounds: getPinBounds,
  isHit: () => false,
  applyTransform: (note, transform) => ({ ...note, anchor: transformPoint(note.anchor, transform) }),
  getPlainText: (note) => (isDismissed(note) ? '' : `${note.text}\n${note.reply}`.trim()),
  getTextBlocks: () => [],
  getDetailBlocks: (note) => (isDismissed(note) ? [] : getQuestionBlocks(note)),
  getDrawCommands: (note, { colors }) => (isDismissed(note) ? [] : getPinCommands(note, colors)),
});
