import { getFunctionStudy } from '../../../model/math/storedStudy';
import { buildItem } from '../../../test/builders/itemBuilders';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';

const EXPLANATION = { latex: 'x^2', rows: [{ id: 'roots', steps: ['Solve $x^2 = 0$.'] }] };

async function openDevicesWithFormula() {
  const { phone, tablet, surface } = await openSyncedDevices({ kind: 'canvas' });
  const block = buildItem('formulaBlock', surface, { latex: EXPLANATION.latex });
  await phone.saveRecords(block);
  await syncDevices(phone, tablet);
  return { phone, tablet, block };
}

async function readExplanations(device) {
  return (await device.readRecords('formulaBlock')).map(({ explanation }) => explanation);
}

test('an explanation syncs with its formula', async () => {
  const { phone, tablet, block } = await openDevicesWithFormula();
  await phone.saveRecords({ ...block, explanation: EXPLANATION });

  await syncDevices(phone, tablet);

  expect(await readExplanations(tablet)).toEqual([EXPLANATION]);
});

test('an explanation survives a later, concurrent study on another device', async () => {
  const { phone, tablet, block } = await openDevicesWithFormula();
  await phone.saveRecords({ ...block, explanation: EXPLANATION });
  tablet.clock.advanceBy(1000);
  await tablet.saveRecords({ ...block, studyResult: getFunctionStudy(block) });

  await syncDevices(phone, tablet);

  expect(await readExplanations(phone)).toContainEqual(EXPLANATION);
});
