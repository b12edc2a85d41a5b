// A surface is what the editor draws on: a frame of a design notebook, or a page of the other kinds.
import { z } from 'zod';

import { idSchema } from './fieldSchemas';
import { getNextOrder } from './ordering';
import { createId } from '../../utils/createId';
import { constrainBounds } from '../geometry/bounds';

export const MAX_FRAME_NAME_LENGTH = 60;
const PAPER_STYLES = ['blank', 'ruled', 'grid', 'dotted'];
/** A4, in points. */
const PAGE_SIZE = { width: 595, height: 842 };

const surfaceFields = {
  notebookId: idSchema,
  order: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
};

export const pageType = {
  type: 'page',
  isContainer: true,
  fields: { ...surfaceFields, paper: z.enum(PAPER_STYLES), isUnbounded: z.boolean() },
};

export const frameType = {
  type: 'frame',
  isContainer: true,
  nonConflictingFields: ['isStart'],
  fields: {
    ...surfaceFields,
    name: z.string().min(1).max(MAX_FRAME_NAME_LENGTH),
    device: z.enum(['phone', 'tablet']),
    isStart: z.boolean(),
    /** The flow is meant to stop here, so the frame needs no link. */
    isEnding: z.boolean().default(false),
  },
};

/** Returns a new page that follows `pages`. */
export function createPage({ notebookId, pages = [], paper = 'ruled', isUnbounded = false }) {
  return {
    id: createId(),
    type: 'page',
    notebookId,
    order: getNextOrder(pages),
    ...PAGE_SIZE,
    paper,
    isUnbounded,
  };
}

/** Returns the drawable area of `surface`, or null if it is an unbounded page. */
export function getSurfaceBounds(surface) {
  return surface.isUnbounded ? null : { x: 0, y: 0, w: surface.width, h: surface.height };
}

/** Like `constrainBounds` for the area of `surface`. An unbounded page leaves `bounds` where they are. */
export function constrainToSurface(bounds, surface) {
  return constrainBounds(bounds, getSurfaceBounds(surface) ?? bounds);
}
