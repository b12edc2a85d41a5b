import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { formatNotePage } from './formatNotePage';
import { confirmExternalLink } from '../../components/externalLinks';
import { MenuSheet } from '../../components/MenuSheet';
import { getPassage } from '../../model/pdf/passages';
import { createPdfReader } from '../../services/pdf/createPdfReader';

/** Connects the PDF reader of a study notebook to its records, and moves between the PDF and the notes. */
export function createStudy({ session, services, adapters, overlays }) {
  const { pdf, media } = services;
  const savedView = pdf.studyViews.getState()[session.notebookId] ?? {};
  const state = createStore(() => ({
    /** 'pdf' or 'page': the pane that a phone shows. */
    pane: 'pdf',
    /** The `target` of the note editor. */
    noteTarget: { surfaceId: savedView.pageId },
  }));
  const reader = createPdfReader({
    pdf,
    media,
    fileStore: adapters.fileStore,
    clock: adapters.clock,
    listeners: {
      marksTap: handleMarksTap,
      externalLinkTap: (url) => confirmExternalLink({ overlays, linking: adapters.linking }, url),
    },
  });
  let shownMarks = null;

  function openPdf(pdfDoc) {
    reader.openPdf(pdfDoc);
    pdf.updateStudyView(session.notebookId, { pdfId: pdfDoc.id });
  }

  function showPdf(pdfDoc) {
    openPdf(pdfDoc);
    state.setState({ pane: 'pdf' });
  }

  function showNote({ pageId, id }) {
    state.setState({ pane: 'page', noteTarget: { surfaceId: pageId, itemId: id } });
  }

  function selectHighlight(highlight, viewBounds) {
    reader.state.setState({
      selection: { kind: 'highlight', highlightId: highlight.id, passage: getPassage(highlight), viewBounds },
    });
  }

  function handleMarksTap({ markIds, viewBounds }) {
    const marks = markIds.map(session.getRecord).filter(Boolean);
    const links = marks.filter(({ type }) => type === 'passageLink');
    const highlight = marks.findLast(({ type }) => type === 'pdfHighlight');
    const actions = links.map((link, index) => ({
      label: links.length === 1 ? 'Go to note' : `Go to note ${index + 1}`,
      detail: formatNotePage(session, link),
      icon: 'link-variant',
      onPress: () => showNote(link),
    }));
    if (highlight) {
      actions.push({
        label: 'Edit highlight',
        icon: 'marker',
        onPress: () => selectHighlight(highlight, viewBounds),
      });
    }
    if (actions.length > 1) overlays.showOverlay(MenuSheet, { title: 'This passage', actions });
    else actions[0]?.onPress();
  }

  /** Keeps a PDF open for as long as the notebook has one. */
  function updateOpenPdf() {
    const { pdfDoc } = reader.state.getState();
    if (pdfDoc && session.getRecord(pdfDoc.id)) return;
    const nextPdfDoc = session.getRecord(savedView.pdfId) ?? session.getRecords('pdfDoc')[0];
    if (nextPdfDoc) openPdf(nextPdfDoc);
    else if (pdfDoc) reader.closePdf();
  }

  function updateMarks() {
    const { status, pdfDoc } = reader.state.getState();
    const records = [...session.getRecords('pdfHighlight'), ...session.getRecords('passageLink')];
    const marks = status === 'ready' ? records.filter(({ pdfId }) => pdfId === pdfDoc.id) : null;
    if (marks && !shallow(marks, shownMarks)) reader.setMarks(marks);
    shownMarks = marks;
  }

  return {
    session,
    reader,
    state,
    showPdf,
    showNote,
    selectHighlight,
    showPane: (pane) => state.setState({ pane }),

    /** Shows the passage of a link or highlight in its PDF. */
    revealPassage(record) {
      showPdf(session.getRecord(record.pdfId));
      reader.revealPassage(record);
    },

    /** Shows a note, `{surfaceId, itemId?}`, or a PDF, `{pdfId, pdfPage?, query?}`. */
    openTarget(target) {
      if (target.surfaceId) state.setState({ pane: 'page', noteTarget: target });
      const pdfDoc = session.getRecord(target.pdfId);
      if (!pdfDoc) return;
      showPdf(pdfDoc);
      if (target.pdfPage) reader.goToPage(target.pdfPage);
      if (target.query) reader.findText(target.query);
    },

    /** Opens the PDF that was last read and follows the notebook's changes. Returns the function that stops. */
    start() {
      const unsubscribers = [
        session.subscribe(updateOpenPdf),
        session.subscribe(updateMarks),
        reader.state.subscribe(updateMarks),
      ];
      updateOpenPdf();
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        reader.closePdf();
      };
    },
  };
}
