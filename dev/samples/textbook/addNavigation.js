import { PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';

function getDestination(page) {
  return [page.ref, 'XYZ', null, null, null];
}

/** Adds a link over `rectangle` (`[left, bottom, right, top]`) to a page or to a URL. */
export function addLink(page, rectangle, { targetPage, url }) {
  const { context } = page.doc;
  const target = url ? { A: { S: 'URI', URI: PDFString.of(url) } } : { Dest: getDestination(targetPage) };
  page.node.addAnnot(
    context.register(
      context.obj({ Type: 'Annot', Subtype: 'Link', Rect: rectangle, Border: [0, 0, 0], ...target }),
    ),
  );
}

function registerOutlineLevel(context, entries, parentRef) {
  const refs = entries.map(() => context.nextRef());
  entries.forEach(({ title, page, children }, index) => {
    const entry = {
      Title: PDFHexString.fromText(title),
      Dest: getDestination(page),
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      ...(children && registerOutlineLevel(context, children, refs[index])),
    };
    context.assign(refs[index], context.obj(entry));
  });
  return { First: refs[0], Last: refs.at(-1), Count: refs.length };
}

/** `entries` is `[{title, page, children?}]`. */
export function addOutline({ context, catalog }, entries) {
  const rootRef = context.nextRef();
  context.assign(rootRef, context.obj(registerOutlineLevel(context, entries, rootRef)));
  catalog.set(PDFName.of('Outlines'), rootRef);
}

/** Labels the first page "i", and numbers the rest from `firstNumber`. */
export function addPageLabels({ context, catalog }, firstNumber) {
  catalog.set(
    PDFName.of('PageLabels'),
    context.obj({ Nums: [0, { S: 'r' }, 1, { S: 'D', St: firstNumber }] }),
  );
}
