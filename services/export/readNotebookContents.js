import { listOptionalItemTypes } from '../../model/export/itemBlocks';
import { planRepeatedFrames } from '../../model/export/planRepeatedFrames';
import { listSurfaces } from '../notebook/listSurfaces';
import { withNotebookSession } from '../notebook/openNotebookSession';

/** Resolves to the `surfaces` of a notebook, and to the facts that decide which export options apply to it. */
export function readNotebookContents(store, notebookId) {
  return withNotebookSession(store, notebookId, (session) => {
    const surfaces = listSurfaces(session);
    const hasRecords = (type) => session.getRecords(type).length > 0;
    return {
      surfaces,
      hasCanvas: surfaces.some(({ isUnbounded }) => isUnbounded),
      hasSources: hasRecords('pdfDoc'),
      hasLinks: hasRecords('hotspot'),
      hasAmbiguousBackLinks:
        planRepeatedFrames(session.getRecords('frame'), session.getRecords('hotspot')).length > 0,
      hasTestResults: hasRecords('usabilityTestRun'),
      optionalItemTypes: listOptionalItemTypes().filter(({ type }) => hasRecords(type)),
    };
  });
}
