import { describeCounts } from './describeContents';
import { KIND_PRESENTATIONS } from '../../theme/notebookKinds';
import { formatCount } from '../../utils/formatting';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const MAX_TITLE_COUNT = 4;

export function KindIcon({ kind }) {
  const { icon, color } = KIND_PRESENTATIONS[kind];
  return <Icon name={icon} color={color} />;
}

function describeReturn({ action, wasInTrash }) {
  if (action === 'untrash') return 'Moves out of the Trash';
  return wasInTrash ? 'Returns to the Trash, where it was' : null;
}

function countRecords(revisions, type) {
  return new Set(revisions.filter((revision) => revision.type === type).map(({ id }) => id)).size;
}

/** Lists the returning `notebooks`, and the folders, tags and media that `plan` brings back. */
export function ReturningGroup({ notebooks, plan: { libraryRevisions, lostFileNames } }) {
  const otherCount = notebooks.length - MAX_TITLE_COUNT;
  return (
    <ListGroup title="Comes back">
      {notebooks.slice(0, MAX_TITLE_COUNT).map((notebook) => (
        <ListRow
          key={notebook.id}
          leading={<KindIcon kind={notebook.kind} />}
          title={notebook.title}
          detail={describeReturn(notebook)}
        />
      ))}
      {otherCount > 0 && (
        <ListRow icon="notebook-multiple" title={formatCount(otherCount, 'more notebook')} />
      )}
      {libraryRevisions.length > 0 && (
        <ListRow
          icon="folder-outline"
          title={describeCounts({
            folder: countRecords(libraryRevisions, 'folder'),
            tag: countRecords(libraryRevisions, 'tag'),
          })}
        />
      )}
      {lostFileNames.length > 0 && (
        <ListRow icon="paperclip" title={formatCount(lostFileNames.length, 'missing attachment')} />
      )}
    </ListGroup>
  );
}
