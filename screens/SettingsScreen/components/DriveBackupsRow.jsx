import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';

export function DriveBackupsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      icon="folder-zip-outline"
      title="Backups on your drive"
      onPress={() => navigation.navigate('Backups')}
    />
  );
}
