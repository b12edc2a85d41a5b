import { z } from 'zod';

import { getCenter } from '../geometry/bounds';
import { polygonContainsPoint, sweepHitsBounds } from '../geometry/polyline';
import { transformBounds } from '../geometry/transform';
import { idSchema } from '../records/fieldSchemas';

/** Items are drawn by layer, then by `order`, so ink always shows on top of images and cards. */
export const LAYERS = { image: 0, card: 1, highlighter: 2, ink: 3, link: 4 };

/**
 * Draw commands are plain data, in surface coordinates, for the renderers in `services/rendering/`.
 * Colors are `#RRGGBB`. Lines have round caps and joins. `matrix` is SVG's `[a, b, c, d, e, f]`.
 * A path with `isCoarseInk` may be joined to its neighbors by `mergeLineCommands`.
 *
 * @typedef {{kind: 'path', path: string | number[][], fill?: string, stroke?: string, strokeWidth?: number,
 *   dash?: number[], opacity?: number, blur?: number, isAliased?: boolean, isCoarseInk?: boolean}
 * | {kind: 'text', text: string, x: number, y: number, width: number, fontSize: number, color: string,
 *   font?: 'regular' | 'medium' | 'semibold' | 'bold' | 'monospace', lineHeight?: number,
 *   align?: 'left' | 'center' | 'right', maxLines?: number}
 * | {kind: 'image', fileName: string, bounds: object}
 * | {kind: 'group', commands: DrawCommand[], matrix?: number[], clipPath?: string, opacity?: number}
 * } DrawCommand
 *
 * @typedef {object} DrawContext
 * @property {object} colors One palette of `theme/colors.js`.
 * @property {(id: string) => object | undefined} getRecord Finds another record of the notebook.
 * @property {(textCommand: object) => {width: number, height: number}} measureText
 * @property {(id: string) => object | undefined} [getLiveState] In the editor; see `editor.setLiveState`.
 * @property {number} [pixelSize] Surface units per output pixel, set where detail may be dropped.
 * @property {boolean} [isAliased] Whether simplified ink is drawn without antialiasing.
 */

/**
 * Text blocks are structured text for export. They hold raw text, which each format escapes. A `label`
 * introduces the blocks after it, and a `note` is a remark in the app's words. A list entry with `latex`
 * is written as maths in Markdown, and one with an http(s) `url` is a link. With `hasInlineMath`, its
 * `text` holds LaTeX between $ signs.
 *
 * @typedef {{kind: 'paragraph' | 'label' | 'note', text: string}
 * | {kind: 'heading', text: string, level: 1 | 2}
 * | {kind: 'quote', text: string, source: string}
 * | {kind: 'code', text: string, language?: string}
 * | {kind: 'math', text: string}
 * | {kind: 'table', columns: {text: string, latex: string}[][]}
 * | {kind: 'list', entries: {text: string, label?: string, latex?: string, url?: string,
 *   hasInlineMath?: boolean}[]}
 * } TextBlock
 *
 * Where a tap on an item leads in an exported PDF. `passage` has the `passageFields` of `pdfTypes.js`.
 *
 * @typedef {{kind: 'surface', surfaceId: string} | {kind: 'back'} | {kind: 'passage', passage: object}} LinkTarget
 */

/**
 * Completes the definition of a record type (see `RecordType`) that is drawn on a frame or page.
 * `definition` needs `type`, `parentField`, `fields`, `label` and `getDrawCommands(item, drawContext)`.
 * The defaults below suit an item that fills its `bounds` field.
 */
export function defineItemType(definition) {
  const { label, getBounds = (item) => item.bounds, getPlainText = () => '' } = definition;
  return {
    /** How far drawing may extend beyond `getBounds`, for shadows and labels. */
    paintMargin: 2,
    /** 'free', 'proportional' or 'none': what a resize handle does when only this item is selected. */
    resizeMode: 'proportional',
    isSelectable: true,
    isErasable: false,
    /** Left out of Play and thumbnails. */
    isEditorOnly: false,
    /** The editor shows it through `SURFACE_OVERLAYS`, and only exports use its draw commands. */
    isDrawnByOverlay: false,
    /** Whether the `color` field is an ink color that a selection can change. */
    hasInkColor: false,
    getLayer: () => LAYERS.card,
    getBounds,
    getPlainText,
    getAccessibilityLabel: (item) => [label, getPlainText(item)].filter(Boolean).join(': '),
    isHit: (item, sweep, getRecord) => sweepHitsBounds(sweep, getBounds(item, getRecord)),
    isInsidePolygon: (item, polygon, getRecord) =>
      polygonContainsPoint(polygon, getCenter(getBounds(item, getRecord))),
    /** Also receives the surface, for types that must stay inside it. */
    applyTransform: (item, transform) => ({ ...item, bounds: transformBounds(item.bounds, transform) }),
    /** Whether a copy of the item may be pasted on the surface given as second argument. */
    isAllowedOnSurface: () => true,
    /** `(item, getRecord) => TextBlock[]`: the item in Markdown and plain text. Blank blocks are dropped. */
    getTextBlocks: (item) => [{ kind: 'paragraph', text: getPlainText(item) }],
    /**
     * `(item, getRecord) => TextBlock[]`: what the drawing leaves out, such as a transcript or a program's
     * output. It follows `getTextBlocks` in text exports, and is printed after the pages of a PDF.
     */
    getDetailBlocks: () => [],
    /** `(item) => LinkTarget | null` */
    getLinkTarget: () => null,
    /** If set, exports leave this type out unless the user turns on the switch with this label. */
    exportOptionLabel: null,
    ...definition,
    fields: {
      notebookId: idSchema,
      [definition.parentField]: idSchema,
      order: z.number(),
      ...definition.fields,
    },
  };
}
