// Each `prepare` function renders the app just before a long operation, and resolves to `{app, buttonNames,
// stepMock, listResults}`: the buttons that start it, the `jest.fn` of its slow step, and what it has produced.
import { act, screen } from '@testing-library/react-native';

import { renderAskSheet, renderCanvas, typeQuestion } from './askDriver';
import { getModelMock, signInAs } from './cloudDriver';
import { renderNewNotebook } from './editorDriver';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { createPickedPdf, renderStudy } from './studyDriver';
import { withNotebookSession } from '../../services/notebook/openNotebookSession';
import { addNotebook, openBackupDevice } from '../backup/openBackupDevice';
import { createPickedFile } from '../builders/createPickedFile';
import { PHOTO_SIZE, renderPagePhoto } from '../builders/renderPagePhoto';
import { buildSourceImage } from '../fakes/imageAdapters';

/** Unlike a plain spy, the result has the original method as its mock implementation. */
function spyOnMethod(target, methodName) {
  target[methodName] = jest.fn(target[methodName]);
  return target[methodName];
}

function readRecords({ services, session: { notebookId } }, type) {
  return withNotebookSession(services.store, notebookId, (session) => session.getRecords(type));
}

async function renderSettings() {
  const app = await renderApp();
  await act(() => addNotebook(app.services));
  await pressButton('Settings', 'tab');
  return app;
}

/** Records 30 s of Welsh, which only the cloud transcribes, and leaves the recorder running. */
async function renderRunningRecorder() {
  const app = await renderNewNotebook('canvas');
  for (const name of ['Insert', 'Record', /^Language: /, 'Welsh']) await pressButton(name);
  await app.adapters.audioRecorder.captureAudio(30);
  await advanceTime(100);
  return app;
}

async function preparePdfImport() {
  const app = await renderStudy({ hasPdf: false });
  const { documentPicker, fileStore } = app.adapters;
  documentPicker.pickFiles.mockImplementation(async () => [createPickedPdf(fileStore)]);
  return {
    app,
    buttonNames: ['Import PDF'],
    stepMock: spyOnMethod(fileStore, 'importFile'),
    listResults: () => readRecords(app, 'pdfDoc'),
  };
}

async function prepareScan() {
  const app = await renderNewNotebook('canvas');
  app.adapters.camera.takePicture.mockResolvedValue(buildSourceImage(renderPagePhoto(), PHOTO_SIZE));
  return {
    app,
    buttonNames: ['Insert', 'Scan', 'Take picture', 'Done', 'Save 1 page'],
    stepMock: app.adapters.textRecognizer.recognizeText,
    listResults: async () => (await readRecords(app, 'scan')).filter(({ status }) => status !== 'pending'),
  };
}

async function prepareRecording() {
  const app = await renderRunningRecorder();
  return {
    app,
    buttonNames: ['Stop recording'],
    stepMock: spyOnMethod(app.services.media, 'commitFile'),
    listResults: () => readRecords(app, 'recording'),
  };
}

async function prepareTranscription() {
  const app = await renderRunningRecorder();
  await signInAs(app, 'plus');
  await pressButton('Stop recording');
  act(() => app.editor.selectItems([app.getItems('recording')[0].id]));
  return {
    app,
    buttonNames: ['Open', 'Transcribe in the cloud', 'Send · 1 credit'],
    stepMock: getModelMock(app, 'transcribe'),
    listResults: async () => (await readRecords(app, 'recording'))[0].segments,
  };
}

async function prepareSync() {
  const app = await renderApp();
  const { drive } = app.adapters;
  await act(app.services.sync.chooseLocation);
  await pressButton('Sync status: Up to date');
  await act(async () => app.services.library.createTag('exam'));
  return {
    app,
    buttonNames: ['Sync now'],
    stepMock: spyOnMethod(drive.openMediaStore(), 'put'),
    listResults: () => [...drive.files.keys()],
  };
}

async function prepareBackup() {
  const app = await renderSettings();
  const { drive } = app.adapters;
  return {
    app,
    buttonNames: [/Back up now/, /Save to your drive/],
    stepMock: spyOnMethod(drive.openMediaStore(), 'put'),
    listResults: () => [...drive.files.keys()],
  };
}

async function prepareRestore() {
  const device = await openBackupDevice();
  await addNotebook(device);
  const [archive] = await device.backUpLibrary();
  const app = await renderApp();
  const { documentPicker, fileStore } = app.adapters;
  documentPicker.pickFiles.mockImplementation(async () => [createPickedFile(fileStore, archive)]);
  return {
    app,
    buttonNames: ['Restore from a backup', /Restore from file/, 'Restore 1 notebook'],
    stepMock: spyOnMethod(app.services.backups, 'applyPlan'),
    listResults: () => app.services.library.getRecords('notebook'),
  };
}

async function prepareExport() {
  const app = await renderNewNotebook('canvas');
  return {
    app,
    buttonNames: ['More', 'Export', 'Export as PDF'],
    stepMock: spyOnMethod(app.services.exporter, 'exportNotebook'),
    listResults: () => app.adapters.sharing.shareFile.mock.calls,
  };
}

async function prepareAsk() {
  const app = await renderAskSheet();
  await typeQuestion('Why?');
  return {
    app,
    buttonNames: ['Ask', 'Send · 1 credit'],
    stepMock: getModelMock(app, 'ask'),
    listResults: () => screen.queryAllByText('Sample answer.'),
  };
}

async function prepareCritique() {
  const app = await renderCanvas({ planId: 'pro' });
  return {
    app,
    buttonNames: ['Mentor', /^Critique/, 'Send · 3 credits'],
    stepMock: getModelMock(app, 'critique'),
    listResults: () => readRecords(app, 'mentorNote'),
  };
}

async function prepareCodeRun() {
  const app = await renderCanvas({ planId: 'pro', items: [['codeBlock']] });
  act(() => app.editor.selectItems([app.getItems('codeBlock')[0].id]));
  return {
    app,
    buttonNames: ['Run', 'Send · 1 credit'],
    stepMock: getModelMock(app, 'runCode'),
    listResults: async () => (await readRecords(app, 'codeBlock')).filter(({ lastRun }) => lastRun),
  };
}

async function preparePurchase() {
  const app = await renderAskSheet({ planId: 'free' });
  return {
    app,
    buttonNames: ['Subscribe to Pro'],
    stepMock: spyOnMethod(app.adapters.billing, 'purchase'),
    listResults: () => screen.queryAllByText('Welcome to Pro'),
  };
}

export const LONG_OPERATIONS = [
  ['a PDF import', preparePdfImport],
  ['a scan', prepareScan],
  ['a recording', prepareRecording],
  ['a transcription', prepareTranscription],
  ['a sync', prepareSync],
  ['a backup', prepareBackup],
  ['a restore', prepareRestore],
  ['an export', prepareExport],
  ['a question', prepareAsk],
  ['a critique', prepareCritique],
  ['a code run', prepareCodeRun],
  ['a purchase', preparePurchase],
];
