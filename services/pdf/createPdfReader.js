import { createStore } from 'zustand/vanilla';

import { createReaderCommands } from './createReaderCommands';

export const START_POSITION = { pdfPage: 1, zoom: 1, anchor: { pdfPage: 1, x: 0, y: 0 } };
/** A WebView process that ends again within this time would probably keep ending. */
const REPEATED_TERMINATION_MS = 60_000;

/** The state that belongs to one viewer page. */
const PAGE_STATE = {
  connection: null,
  error: null,
  /** `{kind: 'text' | 'area' | 'highlight', passage, viewBounds, highlightId?}`. */
  selection: null,
  isPickingArea: false,
  /** While the find bar is open, `{input, query, matchNumber, matchCount, isPending, unrecognizedPageCount}`. */
  find: null,
  /** 'idle', 'running' or 'failed'. */
  recognitionStatus: 'idle',
};

const CLOSED_STATE = {
  ...PAGE_STATE,
  /** 'closed', 'downloading', 'loading', 'locked', 'ready' or 'failed'. */
  status: 'closed',
  pdfDoc: null,
  pageLabels: [],
  position: null,
  /** The positions that jumps started from, oldest first. */
  jumpOrigins: [],
};

/**
 * The state of the study screen's PDF pane, and the life cycle of its viewer page. It shows one PDF at
 * a time. `listeners` receive the page's `marksTap` and `externalLinkTap` events.
 */
export function createPdfReader({ pdf, media, fileStore, clock, listeners }) {
  const state = createStore(() => CLOSED_STATE);
  let queuedCalls = [];
  let lastTerminationTime = -Infinity;
  let unsubscribeFromMedia;

  function showFailure(error) {
    console.warn('PDF viewer failed', error);
    state.getState().connection?.close();
    state.setState({ ...PAGE_STATE, status: 'failed', error });
  }

  /** Calls a method of the viewer page, at once or as soon as it shows the document. */
  function sendCommand(method, params) {
    const { status, connection } = state.getState();
    if (status !== 'ready') {
      queuedCalls.push([method, params]);
      return;
    }
    connection.call(method, params).catch((error) => {
      if (state.getState().connection === connection)
        console.warn(`PDF viewer method ${method} failed`, error);
    });
  }

  const commands = createReaderCommands({ state, sendCommand });

  const pageListeners = {
    ...listeners,
    jumpStart: commands.recordJumpOrigin,
    selectionChange: (selection) =>
      state.setState(selection ? { selection, isPickingArea: false } : { selection }),
    recognitionChange: (recognitionStatus) => state.setState({ recognitionStatus }),
    findChange(result) {
      const { find } = state.getState();
      if (find?.query === result.query) state.setState({ find: { ...find, ...result } });
    },
    positionChange(position) {
      state.setState({ position });
      pdf.positions.setState({ [state.getState().pdfDoc.id]: position });
    },
  };

  /** Resolves to the status that results from opening the document with `typedPassword` or the stored one. */
  async function showDocument(typedPassword) {
    const { connection, pdfDoc, position } = state.getState();
    try {
      const password = typedPassword ?? (await pdf.passwords.getPassword(pdfDoc.fileUri));
      const { pageLabels } = await connection.openDocument(password);
      if (typedPassword) await pdf.passwords.setPassword(pdfDoc.fileUri, typedPassword);
      await connection.call('showDocument', { position });
      state.setState({ status: 'ready', pageLabels });
      queuedCalls.splice(0).forEach((call) => sendCommand(...call));
    } catch (error) {
      if (state.getState().connection !== connection) return 'closed';
      if (error.code === 'pdf-password-required') state.setState({ status: 'locked' });
      else showFailure(error);
    }
    return state.getState().status;
  }

  function handleFailure(error) {
    const isRecoverable =
      error.code === 'pdf-viewer-terminated' && clock.now() - lastTerminationTime > REPEATED_TERMINATION_MS;
    lastTerminationTime = clock.now();
    if (isRecoverable) startViewer();
    else showFailure(error);
  }

  async function startViewer() {
    const { pdfDoc, connection: previousConnection } = state.getState();
    const fileName = pdfDoc.fileUri;
    const connection = pdf.connectViewer({ fileName, listeners: pageListeners, onFailure: handleFailure });
    previousConnection?.close();
    state.setState({ ...PAGE_STATE, status: 'loading', connection });

    const isDownloaded = (await fileStore.getSize(fileName)) !== null;
    if (state.getState().connection !== connection) return;
    if (isDownloaded) await showDocument();
    else state.setState({ status: 'downloading', connection: null });
  }

  function closePdf() {
    state.getState().connection?.close();
    unsubscribeFromMedia?.();
    queuedCalls = [];
    lastTerminationTime = -Infinity;
    state.setState(CLOSED_STATE);
  }

  return {
    ...commands,
    state,
    closePdf,
    restartViewer: startViewer,
    unlockPdf: showDocument,

    /** Shows `pdfDoc` where it was last read, unless it is already open. */
    openPdf(pdfDoc) {
      if (state.getState().pdfDoc?.id === pdfDoc.id) return;
      closePdf();
      unsubscribeFromMedia = media.subscribe((fileName) => fileName === pdfDoc.fileUri && startViewer());
      state.setState({ pdfDoc, position: pdf.positions.getState()[pdfDoc.id] ?? START_POSITION });
      startViewer();
    },
  };
}
