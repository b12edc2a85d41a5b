import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CameraControls } from './CameraControls';
import { FramingGuide } from './FramingGuide';
import { ScannerLayout } from './ScannerLayout';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useAdapters } from '../../../context/AdaptersContext';
import { useCameraPermission } from '../hooks/useCameraPermission';

const SIDE_PANEL_WIDTH = 112;

function getTitle({ pages, step, noun }) {
  const retakenIndex = pages.findIndex((page) => page.id === step.pageId);
  return retakenIndex >= 0 ? `Retake ${noun} ${retakenIndex + 1}` : `Scan ${noun} ${pages.length + 1}`;
}

export function CameraStep({ scanner }) {
  const { camera, haptics, linking } = useAdapters();
  const isGranted = useCameraPermission();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { isTorchOn } = scanner;
  const isLive = isGranted === true && !hasFailed;

  function capturePhoto() {
    haptics.playImpact();
    scanner.capturePhoto(viewfinderRef.current.takePicture);
  }

  function restartCamera() {
    setIsReady(false);
    setHasFailed(false);
  }

  const viewfinder = (
    <camera.Viewfinder
      ref={viewfinderRef}
      isTorchOn={isTorchOn}
      onReady={() => setIsReady(true)}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? 'flash' : 'flash-off'}
      label="Torch"
      background={isTorchOn ? 'accent' : undefined}
      onPress={scanner.toggleTorch}
    />
  );

  return (
    <ScannerLayout
      scanner={scanner}
      title={getTitle(scanner)}
      subtitle={isLive && 'Keep all four corners in view'}
      isExit={scanner.pages.length === 0}
      headerAction={isLive && torchButton}
      background={isLive && viewfinder}
      sidePanelWidth={SIDE_PANEL_WIDTH}
      controls={<CameraControls scanner={scanner} canCapture={isLive && isReady} onCapture={capturePhoto} />}
    >
      {isLive && <FramingGuide />}
      {isGranted === false && (
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          message="Nibfolio needs the camera to scan paper. Allow it in Settings, or scan from your photos instead."
        >
          <Button label="Open Settings" onPress={linking.openSystemSettings} />
        </EmptyState>
      )}
      {hasFailed && (
        <EmptyState
          icon="camera-off-outline"
          title="The camera didn’t start"
          message="Another app may be using it. Try again, or scan from your photos instead."
        >
          <Button label="Try again" onPress={restartCamera} />
        </EmptyState>
      )}
    </ScannerLayout>
  );
}
