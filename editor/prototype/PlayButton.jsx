import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { useRecords } from '../../context/ServicesContext';

export function PlayButton({ session }) {
  const navigation = useNavigation();
  const hasFrames = useRecords(session, 'frame').length > 0;
  return (
    <Button
      isCompact
      icon="play"
      label="Play"
      disabled={!hasFrames}
      onPress={() => navigation.navigate('Play', { notebookId: session.notebookId })}
    />
  );
}
