import { useNavigation } from '@react-navigation/native';

import { KindButtons } from './KindButtons';
import { SketchIllustration } from './SketchIllustration';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function FirstNotebookState({ onCreate }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<SketchIllustration />}
      hasTallActions
      title="Create your first notebook"
      message="It stays on this device. No account needed."
    >
      <KindButtons onChoose={onCreate} />
      <Button variant="text" label="Restore from a backup" onPress={() => navigation.navigate('Backups')} />
    </EmptyState>
  );
}
