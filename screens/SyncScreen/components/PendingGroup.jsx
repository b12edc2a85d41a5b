import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useRecords, useServices } from '../../../context/ServicesContext';
import { formatCount } from '../../../utils/formatting';

const MAX_TITLE_COUNT = 3;

function describeUnsentChanges(notebooks) {
  if (notebooks.length === 0)
    return { title: 'Library changes to send', detail: 'Titles, folders, tags or the Trash' };
  const titles = notebooks
    .slice(0, MAX_TITLE_COUNT)
    .map((notebook) => notebook.title)
    .join(', ');
  const otherCount = notebooks.length - MAX_TITLE_COUNT;
  return {
    title: `${formatCount(notebooks.length, 'notebook')} to send`,
    detail: otherCount > 0 ? `${titles} and ${otherCount} more` : titles,
  };
}

/** Lists what has still to be sent or received. Renders nothing if there is none. */
export function PendingGroup({ state }) {
  const { unsentScopes, unsentFileCount, incompleteBatchCount, missingFileCount } = state;
  const unsentIds = new Set(unsentScopes);
  const notebooks = useRecords(useServices().library, 'notebook').filter(({ id }) => unsentIds.has(id));
  const rows = [
    unsentIds.size > 0 && { icon: 'notebook-edit-outline', ...describeUnsentChanges(notebooks) },
    unsentFileCount > 0 && {
      icon: 'file-upload-outline',
      title: `${formatCount(unsentFileCount, 'file')} to upload`,
      detail: 'PDFs, images or recordings',
    },
    incompleteBatchCount > 0 && {
      icon: 'progress-download',
      title: `${formatCount(incompleteBatchCount, 'update')} arriving`,
      detail: 'Your drive is still copying from another device',
    },
    missingFileCount > 0 && {
      icon: 'file-download-outline',
      title: `${formatCount(missingFileCount, 'file')} to download`,
      detail: 'If this lasts, open Nibfolio on the device that added them',
    },
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <ListGroup title="Waiting">
      {rows.map((row) => (
        <ListRow key={row.icon} {...row} />
      ))}
    </ListGroup>
  );
}
