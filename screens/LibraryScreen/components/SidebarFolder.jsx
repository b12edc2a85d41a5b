import { useState } from 'react';

import { SidebarRow } from './SidebarRow';
import { IconButton } from '../../../components/IconButton';

/** The sidebar row of `folder`, followed by those of its descendants unless it is collapsed. */
export function SidebarFolder({ folder, depth = 0, ...treeProps }) {
  const { view, filter, actions } = treeProps;
  const [isExpanded, setIsExpanded] = useState(true);
  const subfolders = view.folderTree.getChildren(folder.id);
  const isSelected = folder.id === filter.folderId;
  return (
    <>
      <SidebarRow
        icon={isSelected ? 'folder' : 'folder-outline'}
        name={folder.name}
        label={`Open ${folder.name}`}
        notebookCount={view.getSubtreeNotebooks(folder.id).length}
        depth={depth}
        isSelected={isSelected}
        onPress={() => filter.openFolder(folder.id)}
        onLongPress={() => actions.showFolderMenu(folder)}
      >
        {subfolders.length > 0 && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-right'}
            size={20}
            color="secondaryText"
            label={`${isExpanded ? 'Collapse' : 'Expand'} ${folder.name}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SidebarRow>
      {isExpanded &&
        subfolders.map((subfolder) => (
          <SidebarFolder key={subfolder.id} folder={subfolder} depth={depth + 1} {...treeProps} />
        ))}
    </>
  );
}
