import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePdfImport } from './usePdfImport';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { getEditTime } from '../../services/library/openEditTimes';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { MessageDialog } from '../MessageDialog';
import { Sheet } from '../Sheet';

const NEW_NOTEBOOK = 'new';
const MAX_CHOICE_COUNT = 30;

function DestinationSheet({ name, notebooks, onClose }) {
  return (
    <Sheet title="Add PDF to…" subtitle={name}>
      <ListGroup>
        <ListRow
          icon="plus"
          color="accentText"
          title="New study notebook"
          onPress={() => onClose(NEW_NOTEBOOK)}
        />
      </ListGroup>
      <ListGroup title="Recent study notebooks">
        {notebooks.map(({ id, title }) => (
          <ListRow key={id} icon="book-open-page-variant-outline" title={title} onPress={() => onClose(id)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** Imports each PDF that another app sends with "Open in Nibfolio", and opens it. */
export function IncomingPdfHandler() {
  const { linking, incomingFiles } = useAdapters();
  const { library, editTimes } = useServices();
  const { showOverlay } = useOverlays();
  const navigation = useNavigation();
  const importFile = usePdfImport();

  async function chooseNotebookId({ name }) {
    const times = editTimes.getState();
    const notebooks = library
      .getRecords('notebook')
      .filter(({ kind, deletedAt }) => kind === 'study' && !deletedAt)
      .sort((first, second) => getEditTime(times, second) - getEditTime(times, first))
      .slice(0, MAX_CHOICE_COUNT);
    const choice =
      notebooks.length > 0 ? await showOverlay(DestinationSheet, { name, notebooks }) : NEW_NOTEBOOK;
    if (choice !== NEW_NOTEBOOK) return choice;
    return (await library.createNotebook({ kind: 'study' })).id;
  }

  const handleUrl = useEffectEvent(async (url) => {
    try {
      const file = url && (await incomingFiles.findFile(url));
      const pdfDoc = file && (await importFile(file, () => chooseNotebookId(file)));
      if (!pdfDoc) return;
      navigation.navigate(
        'Notebook',
        { notebookId: pdfDoc.notebookId, target: { pdfId: pdfDoc.id } },
        { pop: true },
      );
    } catch (error) {
      console.warn('cannot open an incoming file', error);
      showOverlay(MessageDialog, {
        title: 'Couldn’t open the file',
        message:
          'The other app didn’t give access to it. Save it to your files, then import it in a study notebook.',
      });
    }
  });

  useEffect(() => {
    linking.getInitialUrl().then((url) => handleUrl(url));
    return linking.subscribe((url) => handleUrl(url));
  }, [linking]);

  return null;
}
