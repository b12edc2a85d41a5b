import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useOverlays } from '../context/OverlaysContext';
import { useServices } from '../context/ServicesContext';
import { quoteTitle } from '../model/library/quoteTitle';
import { parseNotebookUrl } from '../model/search/notebookUrls';

/** Opens the notebook that a deep link or a system search result names, and ignores every other URL. */
export function NotebookLinkHandler() {
  const { linking, systemSearch } = useAdapters();
  const { library } = useServices();
  const { showToast } = useOverlays();
  const navigation = use(NavigationContainerRefContext);

  /** The route is pushed, so that unsaved input on the present screen survives. */
  function openNotebook(notebookId) {
    if (navigation.getCurrentRoute()?.params?.notebookId === notebookId) return;
    navigation.dispatch(StackActions.push('Notebook', { notebookId }));
  }

  function restoreNotebook(notebookId) {
    library.restoreFromTrash(notebookId);
    openNotebook(notebookId);
  }

  function showInLibrary(message, action) {
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    showToast(message, action);
  }

  const handleUrl = useEffectEvent((url) => {
    const notebookId = parseNotebookUrl(url ?? '');
    if (notebookId === null) return;
    const notebook = library.getRecord(notebookId);
    if (notebook?.type !== 'notebook') {
      showInLibrary('That notebook was deleted, or isn’t on this device');
    } else if (notebook.deletedAt !== null) {
      const action = { label: 'Restore', onPress: () => restoreNotebook(notebookId) };
      showInLibrary(`${quoteTitle(notebook.title)} is in the Trash`, action);
    } else {
      openNotebook(notebookId);
    }
  });

  useEffect(() => {
    const unsubscribers = [linking, systemSearch].map((urlSource) => {
      urlSource.getInitialUrl().then((url) => handleUrl(url));
      return urlSource.subscribe((url) => handleUrl(url));
    });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [linking, systemSearch]);

  return null;
}
