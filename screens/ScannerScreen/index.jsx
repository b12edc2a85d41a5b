import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { CameraStep } from './components/CameraStep';
import { CropStep } from './components/CropStep';
import { ReviewStep } from './components/ReviewStep';
import { useScanner } from './hooks/useScanner';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { DarkAppearance } from '../../context/ThemeContext';
import { NotebookLoader } from '../../editor/components/NotebookLoader';

const STEPS_BY_NAME = { camera: CameraStep, crop: CropStep, review: ReviewStep };

function Scanner(props) {
  const scanner = useScanner(props);
  const Step = STEPS_BY_NAME[scanner.step.name];
  useHardwareBack(scanner.goBack);
  return <Step scanner={scanner} />;
}

/**
 * Scans documents onto a page, or paper sketches into frames.
 * Params: `notebookId`, `surfaceId`, and `center`, the surface point where a scan goes.
 */
export function ScannerScreen({ route }) {
  const { notebookId, surfaceId, center } = route.params;
  const { scanDrafts } = useServices();
  const [initialDraft, setInitialDraft] = useState(null);

  useEffect(() => {
    scanDrafts.loadDraft(notebookId).then(setInitialDraft);
  }, [scanDrafts, notebookId]);

  return (
    <DarkAppearance>
      <StatusBar style="light" />
      <NotebookLoader notebookId={notebookId}>
        {({ session }) =>
          initialDraft ? (
            <Scanner session={session} surfaceId={surfaceId} center={center} initialDraft={initialDraft} />
          ) : (
            <Screen background="editorBackground" />
          )
        }
      </NotebookLoader>
    </DarkAppearance>
  );
}
