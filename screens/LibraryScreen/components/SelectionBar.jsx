import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../../../components/ActionBar';
import { FadeView } from '../../../components/FadeView';
import { SPACING } from '../../../theme/metrics';

/** The actions on the selected `notebooks`. It replaces the tab bar while it is mounted. */
export function SelectionBar({ notebooks, actions }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  const barActions = [
    { label: 'Move', icon: 'folder-move-outline', onPress: () => actions.moveNotebooks(notebooks) },
    { label: 'Tags', icon: 'pound', onPress: () => actions.assignTags(notebooks) },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => actions.duplicateNotebooks(notebooks) },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isIconOnly: true,
      color: 'capsuleDanger',
      onPress: () => actions.deleteNotebooks(notebooks),
    },
  ];
  return (
    <FadeView style={[styles.container, { bottom: insets.bottom + SPACING.xl }]}>
      <ActionBar
        label="Selected notebooks"
        actions={barActions.map((action) => ({ ...action, disabled: notebooks.length === 0 }))}
      />
    </FadeView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignSelf: 'center', maxWidth: '96%' },
});
