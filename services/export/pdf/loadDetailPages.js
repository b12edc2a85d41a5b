import { createAppendix } from './createAppendix';
import { listItemBlocks } from '../../../model/export/itemBlocks';
import { listSurfaces } from '../../notebook/listSurfaces';
import { listExportedSurfaces } from '../listExportedSurfaces';

/** Resolves to the `PrintPage`s with what the items' drawings leave out (see `getDetailBlocks`), if anything. */
export async function loadDetailPages(context) {
  const { session, options } = context;
  const hasSeveralSurfaces = listSurfaces(session).length > 1;
  const sections = listExportedSurfaces(session, options).flatMap(({ title, nonInkItems }) =>
    listItemBlocks(nonInkItems, session.getRecord)
      .filter(({ detailBlocks }) => detailBlocks.length > 0)
      .map(({ textBlocks, detailBlocks }, index) => [
        ...(hasSeveralSurfaces && index === 0 ? [{ kind: 'heading', level: 2, text: title }] : []),
        ...textBlocks,
        ...detailBlocks,
      ]),
  );
  const appendix = createAppendix(context, 'Details');
  for (const blocks of sections) await appendix.addSection(blocks);
  return appendix.pages;
}
