// Links and outline entries of a pdf-lib document. Coordinates are in PDF user space, where y increases upward.
import { loadPdfLib } from './loadPdfLib';

/** Returns a destination that shows all of `page`. */
export function createPageDestination(page) {
  return [page.ref, 'Fit'];
}

/** Returns a destination that scrolls the height `top` of `page` to the top of the window. */
export function createScrollDestination(page, top) {
  return [page.ref, 'XYZ', null, top, null];
}

function createUriAction(url) {
  const asciiUrl = url.replace(/[^\x20-\x7e]+/g, encodeURI);
  return { S: 'URI', URI: loadPdfLib().PDFString.of(asciiUrl.replace(/[()\\]/g, '\\$&')) };
}

/** Adds a link over `bounds` of `page`, to a `destination` or a `url`. */
export function addLink(page, { x, y, w, h }, { destination, url }) {
  const { context } = page.doc;
  const target = url ? { A: createUriAction(url) } : { Dest: destination };
  const link = { Type: 'Annot', Subtype: 'Link', Rect: [x, y, x + w, y + h], Border: [0, 0, 0], ...target };
  page.node.addAnnot(context.register(context.obj(link)));
}

/** `entries` is a non-empty `[{title, page}]`. */
export function setOutline({ context, catalog }, entries) {
  const { PDFHexString, PDFName } = loadPdfLib();
  const refs = entries.map(() => context.nextRef());
  const rootRef = context.register(context.obj({ First: refs[0], Last: refs.at(-1), Count: refs.length }));
  entries.forEach(({ title, page }, index) => {
    const neighbors = { Parent: rootRef, Prev: refs[index - 1], Next: refs[index + 1] };
    const entry = { Title: PDFHexString.fromText(title), Dest: createPageDestination(page), ...neighbors };
    context.assign(refs[index], context.obj(entry));
  });
  catalog.set(PDFName.of('Outlines'), rootRef);
}

/** Asks readers to show one page at a time, starting with `page`. */
export function setStartPage({ context, catalog }, page) {
  const { PDFName } = loadPdfLib();
  catalog.set(PDFName.of('PageLayout'), PDFName.of('SinglePage'));
  catalog.set(PDFName.of('OpenAction'), context.obj(createPageDestination(page)));
}
