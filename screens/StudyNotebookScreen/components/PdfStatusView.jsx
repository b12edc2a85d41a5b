import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { describePdfError } from '../../../components/pdf/describePdfError';
import { PdfPasswordDialog } from '../../../components/pdf/PdfPasswordDialog';
import { Spinner } from '../../../components/Spinner';
import { useOverlays } from '../../../context/OverlaysContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { SHADOWS, SPACING } from '../../../theme/metrics';
import { usePdfActions } from '../hooks/usePdfActions';

function NoPdfState({ study }) {
  const { importPdfs } = usePdfActions(study);
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title="Add a PDF to study"
      message="Read a textbook, paper or handout, and link its passages to your notes."
    >
      <Button icon="file-import-outline" label="Import PDF" onPress={importPdfs} />
    </EmptyState>
  );
}

function LoadingState({ pdfDoc }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.blankPage}>
      <Spinner />
      <AppText variant="caption" color="secondaryText" numberOfLines={2}>
        Opening {pdfDoc.name}
      </AppText>
    </View>
  );
}

function DownloadingState({ pdfDoc }) {
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Downloading PDF"
      message={`“${pdfDoc.name}” opens here as soon as it arrives from your cloud drive. You can keep writing meanwhile.`}
    />
  );
}

function LockedState({ study, pdfDoc }) {
  const { showOverlay } = useOverlays();

  async function requestPassword(isRetry = false) {
    const password = await showOverlay(PdfPasswordDialog, { name: pdfDoc.name, isRetry });
    if (password && (await study.reader.unlockPdf(password)) === 'locked') requestPassword(true);
  }

  return (
    <EmptyState
      icon="lock-outline"
      title="This PDF is locked"
      message={`“${pdfDoc.name}” needs its password once on each device.`}
    >
      <Button label="Enter password" onPress={requestPassword} />
    </EmptyState>
  );
}

function FailedState({ study, error }) {
  return (
    <EmptyState icon="file-alert-outline" title="Couldn’t show this PDF" message={describePdfError(error)}>
      <Button label="Try again" onPress={study.reader.restartViewer} />
    </EmptyState>
  );
}

const COMPONENTS_BY_STATUS = {
  closed: NoPdfState,
  loading: LoadingState,
  downloading: DownloadingState,
  locked: LockedState,
  failed: FailedState,
};

/** Covers the PDF pane in every reader status other than 'ready'. */
export function PdfStatusView({ study }) {
  const { status, pdfDoc, error } = useStore(study.reader.state);
  const StatusComponent = COMPONENTS_BY_STATUS[status];
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <StatusComponent study={study} pdfDoc={pdfDoc} error={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { backgroundColor: colors.editorBackground },
  blankPage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    margin: SPACING.sm,
    marginBottom: 0,
    padding: SPACING.xl,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.card,
  },
}));
