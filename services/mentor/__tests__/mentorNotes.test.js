import { planFrameDuplication } from '../../../model/prototype/frameChanges';
import { buildItem } from '../../../test/builders/itemBuilders';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { createTestRenderer } from '../../../test/pixels';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';
import { LIGHT_COLORS } from '../../../theme/colors';
import { createId } from '../../../utils/createId';
import { exportNotebookMarkdown } from '../../export/exportNotebookText';
import { renderSurfacePng } from '../../rendering/drawSurface';
import { saveCritique } from '../saveNotes';

const WITH_MENTOR_NOTES = { optionalTypes: ['mentorNote'] };

function buildReply(...parentIds) {
  return { notes: parentIds.map((parentId) => ({ anchor: { parentId, x: 100, y: 200 }, text: 'Why?' })) };
}

describe('saveCritique', () => {
  test('numbers a new note after the earlier one, and anchors it clear of that', async () => {
    const opened = await openTestNotebook();
    saveCritique(opened, buildReply(opened.surface.id));

    saveCritique(opened, buildReply(opened.surface.id));

    expect(opened.session.getRecords('mentorNote')).toMatchObject([
      { number: 1, anchor: { x: 100, y: 200 } },
      { number: 2, anchor: { x: 100, y: 244 } },
    ]);
  });

  test('skips a note whose frame was deleted during the request', async () => {
    const opened = await openTestNotebook();

    saveCritique(opened, buildReply(createId(), opened.surface.id));

    expect(opened.session.getRecords('mentorNote')).toMatchObject([
      { number: 1, parentId: opened.surface.id },
    ]);
  });

  test('is not reverted by undo', async () => {
    const opened = await openTestNotebook();
    opened.session.commitChange({ upserts: [buildStroke(opened.surface)] });
    saveCritique(opened, buildReply(opened.surface.id));

    opened.session.undo();

    expect(opened.session.getItems(opened.surface.id)).toMatchObject([{ type: 'mentorNote' }]);
  });
});

test.each(['design', 'canvas'])('a note changes nothing in the picture of a %s surface', async (kind) => {
  const { session, surface } = await openTestNotebook({ kind });
  const options = {
    renderer: await createTestRenderer(),
    session,
    surface,
    colors: LIGHT_COLORS,
    maxSide: 100,
  };
  session.commitChange({ upserts: [buildStroke(surface)] });
  const expected = await renderSurfacePng(options);

  session.commitChange({ upserts: [buildItem('mentorNote', surface)] });

  expect(await renderSurfacePng(options)).toEqual(expected);
});

test('a duplicated frame has no notes', async () => {
  const { session, surface } = await openTestNotebook();
  session.commitChange({ upserts: [buildItem('mentorNote', surface)] });

  expect(planFrameDuplication(session, surface).change.upserts).toMatchObject([{ type: 'frame' }]);
});

describe('exports', () => {
  async function exportBothFormats(fields, options) {
    const { session, surface, store, notebook, exportPdf } = await openTestExporter('design');
    session.commitChange({
      upserts: [buildItem('mentorNote', surface, { text: 'Why here?', reply: 'For reach.', ...fields })],
    });
    return [(await exportPdf(options)).html, await exportNotebookMarkdown(store, notebook, options)];
  }

  test('leave notes out by default', async () => {
    expect((await exportBothFormats({}, {})).join()).not.toContain('Why here?');
  });

  test('have the question, marked as the mentor’s, and the reply on request', async () => {
    expect(await exportBothFormats({}, WITH_MENTOR_NOTES)).toEqual(
      Array(2).fill(expect.stringMatching(/Mentor question 1.*Why here\?.*For reach\./s)),
    );
  });

  test('never have a dismissed note', async () => {
    expect((await exportBothFormats({ status: 'dismissed' }, WITH_MENTOR_NOTES)).join()).not.toContain(
      'Why here?',
    );
  });
});

test('a note syncs with its reply', async () => {
  const { phone, tablet, surface } = await openSyncedDevices();
  const note = buildItem('mentorNote', surface, { reply: 'For reach.', status: 'checked' });
  await phone.saveRecords(note);

  await syncDevices(phone, tablet);

  expect(await tablet.readRecords('mentorNote')).toMatchObject([note]);
});
