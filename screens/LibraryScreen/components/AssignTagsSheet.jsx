import { TagListSheet } from './TagListSheet';
import { useLibraryView } from '../../../components/hooks/useLibraryView';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';

const CHECKBOX_ICONS = { true: 'check-circle', mixed: 'minus-circle', false: 'circle-outline' };

/** Returns the `aria-checked` value of `tag`: true, false, or 'mixed' if only some of `notebooks` have it. */
function getCheckedState(notebooks, tag) {
  const taggedCount = notebooks.filter((notebook) => notebook.tags.includes(tag)).length;
  if (taggedCount === 0) return false;
  return taggedCount === notebooks.length ? true : 'mixed';
}

/** Adds tags to the notebooks `notebookIds` and removes them. Each tap is saved at once. */
export function AssignTagsSheet({ subject, notebookIds, onCreateTag }) {
  const { library } = useServices();
  const view = useLibraryView();
  const notebookIdSet = new Set(notebookIds);
  const notebooks = view.notebooks.filter((notebook) => notebookIdSet.has(notebook.id));

  async function assignNewTag() {
    const tag = await onCreateTag();
    if (tag) library.setTagAssigned(notebookIds, tag.id, true);
  }

  function renderTag(tag) {
    const checkedState = getCheckedState(notebooks, tag);
    return (
      <ListRow
        role="checkbox"
        aria-label={tag.name}
        aria-checked={checkedState}
        icon="pound"
        title={tag.name}
        onPress={() => library.setTagAssigned(notebookIds, tag.id, checkedState !== true)}
      >
        <Icon
          name={CHECKBOX_ICONS[checkedState]}
          size={24}
          color={checkedState ? 'accent' : 'secondaryText'}
        />
      </ListRow>
    );
  }

  return (
    <TagListSheet
      title={`Tags for ${subject}`}
      tags={view.tags}
      renderTag={renderTag}
      onCreate={assignNewTag}
    />
  );
}
