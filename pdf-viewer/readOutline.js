/** Resolves to the 1-based page of a named or explicit `destination`, or null if it names no page. */
export async function findDestinationPage(pdfDocument, destination) {
  const explicitDestination =
    typeof destination === 'string' ? await pdfDocument.getDestination(destination) : destination;
  const pageReference = explicitDestination?.[0];
  const pageIndex = Number.isInteger(pageReference)
    ? pageReference
    : await pdfDocument.getPageIndex(pageReference).catch(() => -1);
  return pageIndex >= 0 && pageIndex < pdfDocument.numPages ? pageIndex + 1 : null;
}

/** Resolves to one level of the outline. `path` holds the index of each ancestor; `[]` is the top level. */
export async function readOutline(pdfDocument, path) {
  const topLevel = (await pdfDocument.getOutline()) ?? [];
  const entries = path.reduce((level, index) => level[index].items, topLevel);
  return Promise.all(
    entries.map(async ({ title, dest, items }) => ({
      title: title.trim(),
      destination: dest,
      pdfPage: await findDestinationPage(pdfDocument, dest),
      hasChildren: items.length > 0,
    })),
  );
}
