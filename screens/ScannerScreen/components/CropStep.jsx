import { useSharedValue } from 'react-native-reanimated';

import { CornerEditor } from './CornerEditor';
import { ScannerLayout } from './ScannerLayout';
import { ToolButton, ToolRow } from './ToolRow';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getCorners } from '../../../model/geometry/bounds';

export function CropStep({ scanner }) {
  const { pages, noun } = scanner;
  const { page } = scanner.step;
  const corners = useSharedValue(page.corners);
  const isNew = pages.every(({ id }) => id !== page.id);
  const acceptCorners = (nextStep) => scanner.acceptPage({ ...page, corners: corners.get() }, nextStep);

  const controls = (
    <>
      <ToolRow>
        <ToolButton
          icon="camera-retake-outline"
          label="Retake"
          onPress={() => scanner.showCamera(isNew ? undefined : page.id)}
        />
        <ToolButton
          icon="auto-fix"
          label="Find edges"
          disabled={!page.detectedCorners}
          onPress={() => corners.set(page.detectedCorners)}
        />
        <ToolButton
          icon="crop-free"
          label="Whole photo"
          onPress={() => corners.set(getCorners({ x: 0, y: 0, ...page.photo.size }))}
        />
      </ToolRow>
      <ButtonRow>
        {isNew && (
          <Button
            variant="secondary"
            label={`Next ${noun}`}
            onPress={() => acceptCorners({ name: 'camera' })}
          />
        )}
        <Button label="Done" onPress={acceptCorners} />
      </ButtonRow>
    </>
  );

  return (
    <ScannerLayout
      scanner={scanner}
      title="Adjust corners"
      subtitle={`Drag them to the corners of the ${noun}`}
      controls={controls}
    >
      <CornerEditor photo={page.photo} corners={corners} />
    </ScannerLayout>
  );
}
