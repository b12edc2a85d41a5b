import { addBackups } from '../../../test/backup/openBackupDevice';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openSyncedDevices, readColors, syncDevices } from '../../../test/sync/openSyncedDevices';

/** Purges, on the phone, a notebook in which both devices have drawn. */
async function purgeSharedNotebook() {
  const devices = await openSyncedDevices();
  const { phone, tablet, notebook, surface } = devices;
  await tablet.saveRecords(buildStroke(surface));
  await syncDevices(tablet, phone);
  await (await addBackups(phone)).purgeNotebook(notebook);
  return devices;
}

test('a purged notebook leaves no ink on the drive', async () => {
  const { files, phone, tablet } = await purgeSharedNotebook();

  await syncDevices(phone, tablet);

  expect(Buffer.concat([...files.values()]).toString()).not.toContain('"points"');
});

test('a purged notebook is compacted only once', async () => {
  const { files, phone, tablet } = await purgeSharedNotebook();
  await syncDevices(phone, tablet);
  const expectedNames = [...files.keys()];

  await syncDevices(await phone.restartDevice(), await tablet.restartDevice());

  expect([...files.keys()]).toEqual(expectedNames);
});

test('work that the purge had not seen survives the compaction', async () => {
  const { phone, tablet, surface } = await purgeSharedNotebook();
  await tablet.saveRecords(buildStroke(surface, { color: 'red' }));

  await syncDevices(phone, tablet);

  expect(await readColors(phone)).toEqual(['red']);
});
