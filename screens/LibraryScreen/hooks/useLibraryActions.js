import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { createFolderActions } from '../actions/createFolderActions';
import { createNotebookActions } from '../actions/createNotebookActions';
import { createTagActions } from '../actions/createTagActions';

/** Returns the notebook, folder and tag actions. They keep their identity, so that cards stay memoized. */
export function useLibraryActions({ startSelection, endSelection }) {
  const services = useServices();
  const overlays = useOverlays();
  const navigation = useNavigation();
  return useMemo(() => {
    const context = { services, overlays, navigation, startSelection, endSelection };
    const folderActions = createFolderActions(context);
    const tagActions = createTagActions(context);
    const notebookActions = createNotebookActions({ ...context, folderActions, tagActions });
    return { ...folderActions, ...tagActions, ...notebookActions };
  }, [services, overlays, navigation, startSelection, endSelection]);
}
