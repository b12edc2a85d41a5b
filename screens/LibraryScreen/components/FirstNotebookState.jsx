import { KindButtons } from './KindButtons';
import { SketchIllustration } from './SketchIllustration';
import { EmptyState } from '../../../components/EmptyState';

export function FirstNotebookState({ onCreate }) {
  return (
    <EmptyState
      illustration={<SketchIllustration />}
      title="Create your first notebook"
      message="It stays on this device. No account needed."
    >
      <KindButtons onChoose={onCreate} />
    </EmptyState>
  );
}
