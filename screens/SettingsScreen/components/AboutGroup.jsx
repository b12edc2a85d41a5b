import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

export function AboutGroup() {
  const navigation = useNavigation();
  return (
    <ListGroup title="About Nibfolio">
      <ListRow
        hasChevron
        aria-label="Privacy"
        icon="shield-lock-outline"
        title="Privacy"
        detail="What stays here and what is sent"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow accessible icon="information-outline" title="Version" value={Constants.expoConfig?.version} />
    </ListGroup>
  );
}
