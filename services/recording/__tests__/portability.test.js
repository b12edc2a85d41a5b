import { buildSilentM4a } from '../../../dev/samples/buildSilentM4a';
import { createItem } from '../../../model/items/items';
import { CARD_SIZE } from '../../../model/recording/card';
import { getTranscriptFields } from '../../../model/recording/transcript';
import { addNotebook, openBackupDevice } from '../../../test/backup/openBackupDevice';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';

const AUDIO_BYTES = buildSilentM4a(90);
const TRANSCRIPT_FIELDS = getTranscriptFields([
  { startSec: 0, endSec: 4, text: 'The slope changes sign here.' },
  { startSec: 75, endSec: 79, text: 'That makes it a maximum.' },
]);

async function addRecording({ store, fileStore }, page) {
  const audioUri = `media/${page.id}.m4a`;
  await fileStore.write(audioUri, AUDIO_BYTES);
  const fields = {
    type: 'recording',
    title: 'Week 6',
    bounds: { x: 20, y: 20, ...CARD_SIZE },
    audioUri,
    durationSec: 90,
    language: 'en-GB',
    transcriptStatus: 'done',
    ...TRANSCRIPT_FIELDS,
  };
  await store.loadAndApplyChange({ upserts: [createItem(fields, page, 0)] });
}

async function expectRecording(device) {
  const [recording] = await device.readRecords('recording');
  expect(recording).toMatchObject(TRANSCRIPT_FIELDS);
  expect(Buffer.from(await device.fileStore.readBytes(recording.audioUri)).equals(AUDIO_BYTES)).toBe(true);
}

test('a transcript and its audio sync', async () => {
  const { phone, tablet, surface } = await openSyncedDevices({ kind: 'canvas' });
  await addRecording(phone, surface);

  await syncDevices(phone, tablet);

  await expectRecording(tablet);
});

test('a transcript and its audio are restored from a backup', async () => {
  const [oldDevice, newDevice] = [await openBackupDevice(), await openBackupDevice()];
  await addRecording(oldDevice, (await addNotebook(oldDevice)).page);

  await newDevice.restoreArchives(await oldDevice.backUpLibrary());

  await expectRecording(newDevice);
});

test.each([
  ['markdown', '- **1:15:** That makes it a maximum.'],
  ['text', '• 1:15: That makes it a maximum.'],
])('the %s export has the timed transcript', async (format, expectedLine) => {
  const opened = await openTestExporter('canvas');
  await addRecording(opened, opened.surface);

  const { file } = await opened.exporter.exportNotebook(opened.notebook, { format });

  expect(Buffer.from(await opened.readFile(file)).toString()).toContain(expectedLine);
});

test('the PDF export has the lines that the card leaves out', async () => {
  const opened = await openTestExporter('canvas');
  await addRecording(opened, opened.surface);

  const { html } = await opened.exportPdf();

  expect(html).toContain('That makes it a maximum.');
});
