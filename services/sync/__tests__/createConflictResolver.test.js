import { buildItem } from '../../../test/builders/itemBuilders';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';
import { createConflictResolver } from '../conflicts/createConflictResolver';

test.each(['keepVersion', 'keepAllVersions'])('%s keeps a connector to the kept copy', async (methodName) => {
  const { phone, tablet, surface, stroke } = await openSyncedDevices({ kind: 'canvas' });
  tablet.clock.advanceBy(1000);
  await phone.saveRecords({ ...stroke, color: 'red' });
  await tablet.saveRecords({ ...stroke, color: 'blue' });
  await syncDevices(phone, tablet);
  const [conflict] = await phone.readConflicts();
  const sticky = buildItem('sticky', surface);
  await phone.saveRecords(
    sticky,
    buildItem('connector', surface, { fromId: sticky.id, toId: conflict.versions[1][0].id }),
  );

  await createConflictResolver(phone)[methodName](conflict, 1);

  const redStroke = (await phone.readRecords('stroke')).find(({ color }) => color === 'red');
  expect(await phone.readRecords('connector')).toMatchObject([{ toId: redStroke.id }]);
});
