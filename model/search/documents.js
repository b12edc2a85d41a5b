import { createSnippet } from './createSnippet';
import { joinUnspacedLines } from './tokenizeText';
import { formatTime } from '../recording/formatTime';
import { getRecordType, getSurfaceId } from '../records/recordTypes';
import { joinWrappedLines } from '../scan/joinWrappedLines';

/**
 * The unit of matching: all the words of a query must occur in one document.
 *
 * @typedef {object} SearchDocument
 * @property {string} type A record type, or 'handwriting'.
 * @property {string} text
 * @property {string} caption Tells the user what and where the text is.
 * @property {object} target The `target` parameter of the Notebook route.
 * @property {{offset: number, bounds: object}[]} [words] For handwriting, each word's position in `text`
 *   and on the surface.
 */

function formatCaption(...labels) {
  return labels.filter(Boolean).join(' · ');
}

/** Returns the frames or pages of `session` as `[{surface, label}]`. An open canvas needs no label. */
export function listLabeledSurfaces(session) {
  return [
    ...session.getRecords('frame').map((surface) => ({ surface, label: surface.name })),
    ...session
      .getRecords('page')
      .map((surface, index) => ({ surface, label: surface.isUnbounded ? '' : `Page ${index + 1}` })),
  ];
}

export function createFrameDocument({ id, type, name }) {
  return { type, text: name, caption: 'Frame', target: { surfaceId: id } };
}

export function createPdfNameDocument({ id, type, name }) {
  return { type, text: name, caption: 'PDF', target: { pdfId: id } };
}

export function createPdfPageDocument({ id, type, name }, { pdfPage, pageLabel, text }) {
  const caption = formatCaption(`p. ${pageLabel}`, name);
  return { type, text: joinUnspacedLines(joinWrappedLines(text)), caption, target: { pdfId: id, pdfPage } };
}

/** An item with timed `segments` has a document for its title and one for each segment. */
export function createItemDocuments(item, surfaceLabel) {
  const { type, label, getPlainText } = getRecordType(item.type);
  const target = { surfaceId: getSurfaceId(item), itemId: item.id };
  const caption = formatCaption(label, surfaceLabel);
  if (!item.segments) return [{ type, text: getPlainText(item), caption, target }];
  return [
    { type, text: item.title, caption, target },
    ...item.segments.map(({ startSec, text }) => ({
      type,
      text,
      caption: formatCaption(formatTime(startSec), item.title, surfaceLabel),
      target: { ...target, timeSec: startSec },
    })),
  ];
}

/** `recognizedWords` are `[{text, bounds}]` in reading order and surface coordinates. */
export function createHandwritingDocument({ surface, label }, recognizedWords) {
  let text = '';
  const words = [];
  for (const word of recognizedWords) {
    words.push({ offset: text.length, bounds: word.bounds });
    text += `${word.text} `;
  }
  const caption = formatCaption('Handwriting', label);
  return { type: 'handwriting', text: text.trimEnd(), caption, target: { surfaceId: surface.id }, words };
}

function getMatchTarget({ text, target, words }, { start, end }) {
  // The PDF's find bar gets the page's own spelling, because it forgives no typo.
  if (target.pdfPage) return { ...target, query: text.slice(start, end).replace(/\s+/g, ' ') };
  if (words) return { ...target, inkBounds: words.findLast(({ offset }) => offset <= start).bounds };
  return target;
}

/** Returns the `{type, caption, parts, target}` that presents and opens the match in `document`. */
export function createHit(document, queryTerms) {
  const { type, text, caption } = document;
  const { parts, matchRange } = createSnippet(text, queryTerms);
  return { type, caption, parts, target: getMatchTarget(document, matchRange) };
}
