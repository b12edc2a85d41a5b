import { loadPdfLib } from './loadPdfLib';
import { planRepeatedFrames } from '../../../model/export/planRepeatedFrames';

/** The new page shares the content streams and resources of `page`, so it adds almost nothing to the file. */
function appendDuplicate(pdf, { node }) {
  const { PDFName, PDFPage } = loadPdfLib();
  const duplicate = node.clone();
  duplicate.set(PDFName.Contents, node.Contents().clone());
  duplicate.delete(PDFName.Annots);
  pdf.addPage(PDFPage.of(duplicate, pdf.context.register(duplicate), pdf));
}

/**
 * Appends the pages of `planRepeatedFrames` to `pdf`, which holds exactly the `PrintPage`s in `pages`.
 * Returns a `PrintPage` with its `route` for each.
 */
export function appendRepeatedFrames(pdf, session, pages) {
  const surfaceIds = pages.map(({ surfaceId }) => surfaceId).filter(Boolean);
  return planRepeatedFrames(session.getRecords('frame'), session.getRecords('hotspot'), surfaceIds).map(
    (route) => {
      const index = surfaceIds.indexOf(route.at(-1));
      appendDuplicate(pdf, pdf.getPage(index));
      return { ...pages[index], title: undefined, route };
    },
  );
}
