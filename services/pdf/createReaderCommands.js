import { toByteArray } from 'base64-js';

import { getPassage, getQuadsBounds } from '../../model/pdf/passages';
import { LIGHT_COLORS } from '../../theme/colors';

const MAX_JUMP_ORIGIN_COUNT = 20;
const AREA_IMAGE = { maxSide: 1000, mimeType: 'image/png' };

/** Returns the position that "Back to p. N" returns to: the latest jump origin on another page. */
export function findReturnPosition({ jumpOrigins, position }) {
  return jumpOrigins.findLast((origin) => origin.pdfPage !== position.pdfPage);
}

function toMark({ id, type, color, pdfPage, quads, continuations }) {
  const markColor = color ? LIGHT_COLORS.ink[color] : LIGHT_COLORS.link;
  return { id, kind: type, color: markColor, passage: { pdfPage, quads, continuations } };
}

/** The methods of a PDF reader that navigate, search and mark the open document. */
export function createReaderCommands({ state, sendCommand }) {
  function recordJumpOrigin() {
    const { jumpOrigins, position } = state.getState();
    const otherOrigins = jumpOrigins.filter((origin) => origin.pdfPage !== position.pdfPage);
    state.setState({ jumpOrigins: [...otherOrigins, position].slice(-MAX_JUMP_ORIGIN_COUNT) });
  }

  function sendJump(method, params) {
    recordJumpOrigin();
    sendCommand(method, params);
  }

  async function renderPageImage(options) {
    return state.getState().connection.call('renderPageImage', options);
  }

  return {
    recordJumpOrigin,
    clearJumpOrigins: () => state.setState({ jumpOrigins: [] }),
    /** Scrolls without recording a jump, for the steps of a scrub. */
    scrollToPage: (pdfPage) => sendCommand('goToPage', pdfPage),
    goToPage: (pdfPage) => sendJump('goToPage', pdfPage),
    goToDestination: (destination) => sendCommand('goToDestination', destination),
    revealPassage: (passage) => sendJump('revealPassage', getPassage(passage)),
    /** Draws the links and highlights `records` on their pages. */
    setMarks: (records) => sendCommand('setMarks', records.map(toMark)),
    retryRecognition: () => sendCommand('retryRecognition'),
    readOutline: async (path) => state.getState().connection.call('readOutline', path),
    readPageText: async (pdfPage) => state.getState().connection.call('readPageText', pdfPage),
    renderPageImage,

    goBack() {
      const { jumpOrigins } = state.getState();
      const returnPosition = findReturnPosition(state.getState());
      state.setState({ jumpOrigins: jumpOrigins.slice(0, jumpOrigins.indexOf(returnPosition)) });
      sendCommand('goToPosition', returnPosition);
    },

    /** Opens the find bar if it is closed, and searches for `input` from the present page. */
    findText(input) {
      const query = input.trim();
      if (!state.getState().find) recordJumpOrigin();
      state.setState({ find: { input, query, matchNumber: 0, matchCount: 0, isPending: query !== '' } });
      sendCommand('findText', { query });
    },

    /** `direction` is 'next' or 'previous'. */
    findAgain: (direction) => sendCommand('findText', { query: state.getState().find.query, direction }),

    closeFind() {
      state.setState({ find: null });
      sendCommand('findText', { query: '' });
    },

    clearSelection() {
      state.setState({ selection: null });
      sendCommand('clearSelection');
    },

    setIsPickingArea(isPickingArea) {
      state.setState({ isPickingArea, selection: null });
      sendCommand('setIsPickingArea', isPickingArea);
    },

    /** Resolves to `{bytes, width, height}` of a PNG of the first page's part of `passage`. */
    async renderPassageImage({ pdfPage, quads }) {
      const options = { pdfPage, bounds: getQuadsBounds(quads), ...AREA_IMAGE };
      const { base64, width, height } = await renderPageImage(options);
      return { bytes: toByteArray(base64), width, height };
    },
  };
}
