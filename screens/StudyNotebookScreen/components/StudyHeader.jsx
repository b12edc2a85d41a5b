import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MarkListSheet } from './MarkListSheet';
import { OutlineSheet } from './OutlineSheet';
import { PageStepper } from './PageStepper';
import { PdfListSheet } from './PdfListSheet';
import { useLayout } from '../../../components/hooks/useLayout';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRecord } from '../../../context/ServicesContext';
import { askAboutPages } from '../../../editor/ask/pdfAskActions';
import { EditorHeader } from '../../../editor/components/EditorHeader';
import { UndoButtons } from '../../../editor/components/UndoButtons';
import { MentorButton } from '../../../editor/mentor/MentorButton';
import { SPACING } from '../../../theme/metrics';

const PANE_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'page', label: 'Page' },
];
/** How many PDF actions are buttons in the header; the others move to the menu. */
const BUTTON_COUNTS = { narrow: 2, wide: 4 };
const MIN_WIDE_WIDTH = 800;

function listPdfActions({ study, editor, isReady }) {
  const { reader } = study;
  const showSheet = (Sheet) => () => editor.overlays.showOverlay(Sheet, { study });
  const toggleFind = () => (reader.state.getState().find ? reader.closeFind() : reader.findText(''));
  return [
    { label: 'Find in PDF', icon: 'magnify', disabled: !isReady, onPress: toggleFind },
    { label: 'Contents', icon: 'format-list-bulleted', disabled: !isReady, onPress: showSheet(OutlineSheet) },
    { label: 'Links and highlights', icon: 'link-variant', onPress: showSheet(MarkListSheet) },
    { label: 'PDFs in this notebook', icon: 'file-multiple-outline', onPress: showSheet(PdfListSheet) },
    {
      label: 'Ask about pages',
      icon: 'message-question-outline',
      disabled: !isReady,
      onPress: () => askAboutPages({ study, editor }),
    },
  ];
}

function PaneSwitch({ study, editor, pane }) {
  const { isLandscape } = useLayout();

  function switchPane(nextPane) {
    if (nextPane === 'pdf') editor.cancelPointRequest();
    Keyboard.dismiss();
    study.showPane(nextPane);
  }

  return (
    <View style={[styles.center, isLandscape && styles.leading]}>
      <SegmentedControl
        options={PANE_OPTIONS}
        value={pane}
        onChange={switchPane}
        background="surfaceRaised"
        style={styles.paneSwitch}
      />
    </View>
  );
}

/** Offers the actions of the panes that are showing: one on a phone, both on a tablet. */
export function StudyHeader({ notebook, study, editor, notePages }) {
  const { session, reader } = study;
  const { isTablet, isLandscape, width } = useLayout();
  const pane = useStore(study.state, (state) => state.pane);
  const isReady = useStore(reader.state, (state) => state.status === 'ready');
  const pdfId = useStore(reader.state, (state) => state.pdfDoc?.id);
  const pdfDoc = useRecord(session, pdfId);

  const showsPage = isTablet || pane === 'page';
  const showsPageControls = showsPage && (isTablet || isLandscape);
  const pdfActions = isTablet || pane === 'pdf' ? listPdfActions({ study, editor, isReady }) : [];
  const buttonCount = width >= MIN_WIDE_WIDTH ? BUTTON_COUNTS.wide : BUTTON_COUNTS.narrow;

  return (
    <EditorHeader
      editor={editor}
      notebook={notebook}
      subtitle={pdfDoc?.name ?? 'Study'}
      center={isTablet ? undefined : <PaneSwitch study={study} editor={editor} pane={pane} />}
      isEditorHidden={!showsPage}
      menuActions={[...pdfActions.slice(buttonCount), ...(showsPage ? notePages.menuActions : [])]}
    >
      {pdfActions.slice(0, buttonCount).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {showsPageControls && <PageStepper notePages={notePages} style={styles.stepper} />}
      {showsPage && <UndoButtons session={session} editor={editor} onOpenSurface={notePages.openPage} />}
      {showsPageControls && notePages.page && <MentorButton editor={editor} />}
    </EditorHeader>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center' },
  // In landscape the panes have different buttons, which would shift a centered switch.
  leading: { alignItems: 'flex-start' },
  paneSwitch: { width: '100%', maxWidth: 168 },
  stepper: { marginHorizontal: SPACING.sm },
});
