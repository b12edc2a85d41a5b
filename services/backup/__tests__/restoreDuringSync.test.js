import { addBackups } from '../../../test/backup/openBackupDevice';
import { openNewDevice, openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';

test('a notebook that sync brings while its restore awaits confirmation is left alone', async () => {
  const { phone, tablet, stroke, files } = await openSyncedDevices();
  const archives = await (await addBackups(phone)).backUpLibrary();
  await tablet.store.loadAndApplyChange({ deletions: [stroke] });
  await syncDevices(phone, tablet);
  const newPhone = await addBackups(await openNewDevice('fresh', files));
  const plan = await newPhone.planRestore(archives);
  await newPhone.runSync();

  const { failures } = await newPhone.backups.applyPlan(plan);

  expect(failures).toMatchObject([{ error: { code: 'restore-stale' } }]);
  expect(await newPhone.readRecords('stroke')).toEqual([]);
});
