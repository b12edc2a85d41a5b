import { SidebarRow } from './SidebarRow';
import { IconButton } from '../../../components/IconButton';

/** The sidebar row of `folder`. If that has subfolders, a trailing button calls `onToggle`. */
export function SidebarFolder({ folder, view, isSelected, isExpanded, onToggle, ...touchableProps }) {
  const { folderTree } = view;
  return (
    <SidebarRow
      {...touchableProps}
      icon={isSelected ? 'folder' : 'folder-outline'}
      name={folder.name}
      label={`Open ${folder.name}`}
      notebookCount={view.getSubtreeNotebooks(folder.id).length}
      depth={folderTree.getPath(folder.id).length - 1}
      isSelected={isSelected}
    >
      {folderTree.getChildren(folder.id).length > 0 && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          size={20}
          color="secondaryText"
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${folder.name}`}
          onPress={onToggle}
        />
      )}
    </SidebarRow>
  );
}
