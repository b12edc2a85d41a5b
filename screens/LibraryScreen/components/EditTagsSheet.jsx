import { StyleSheet, View } from 'react-native';

import { TagListSheet } from './TagListSheet';
import { useLibraryView } from '../../../components/hooks/useLibraryView';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

export function EditTagsSheet({ onCreate, onRename, onDelete }) {
  const view = useLibraryView();

  function renderTag(tag) {
    return (
      <ListRow
        icon="pound"
        title={tag.name}
        detail={formatCount(view.countTaggedNotebooks(tag.id), 'notebook')}
      >
        <View style={styles.buttons}>
          <IconButton
            icon="pencil-outline"
            size={22}
            label={`Rename tag ${tag.name}`}
            onPress={() => onRename(tag)}
          />
          <IconButton
            icon="delete-outline"
            size={22}
            color="danger"
            label={`Delete tag ${tag.name}`}
            onPress={() => onDelete(tag)}
          />
        </View>
      </ListRow>
    );
  }

  return <TagListSheet title="Edit tags" tags={view.tags} renderTag={renderTag} onCreate={onCreate} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -SPACING.sm } });
