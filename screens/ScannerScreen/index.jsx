import { StatusBar } from 'expo-status-bar';

import { CameraStep } from './components/CameraStep';
import { CropStep } from './components/CropStep';
import { ReviewStep } from './components/ReviewStep';
import { useScanner } from './hooks/useScanner';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { DarkAppearance } from '../../context/ThemeContext';
import { NotebookLoader } from '../../editor/components/NotebookLoader';

const STEPS_BY_NAME = { camera: CameraStep, crop: CropStep, review: ReviewStep };

function Scanner({ session, surfaceId, center }) {
  const scanner = useScanner({ session, surfaceId, center });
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
  return (
    <DarkAppearance>
      <StatusBar style="light" />
      <NotebookLoader notebookId={notebookId}>
        {({ session }) => <Scanner session={session} surfaceId={surfaceId} center={center} />}
      </NotebookLoader>
    </DarkAppearance>
  );
}
