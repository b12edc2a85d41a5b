import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MessageDialog } from '../../components/MessageDialog';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { formatTime } from '../../model/recording/formatTime';

const TITLES_BY_CAUSE = {
  limit: 'Recording reached the 4-hour limit',
  system: 'Recording stopped',
  recovery: 'Recording recovered',
};

const FAILURES_BY_OUTCOME = {
  unsaved: {
    title: 'Can’t save the recording yet',
    message: 'Storage may be full. The audio so far is kept: free some space, and it is added to your page.',
  },
  unreadable: {
    title: 'Couldn’t read the recording',
    message: 'The audio file is damaged. Nibfolio has kept it untouched.',
  },
};

/** Tells the user how each recording ended. A stop that they did not ask for gets a dialog, which waits for them. */
export function useRecorderNotices() {
  const { recorder, library } = useServices();
  const overlays = useOverlays();
  const navigation = useNavigation();
  const notice = useStore(recorder.state, (state) => state.notice);

  useEffect(() => {
    async function announceRecording({ id, pageId, notebookId, durationSec }, cause) {
      const params = { notebookId, target: { surfaceId: pageId, itemId: id } };
      const revealRecording = () => navigation.navigate('Notebook', params, { pop: true });
      if (cause === 'user') {
        overlays.showToast('Recording saved', { label: 'Show', onPress: revealRecording });
        return;
      }
      const isConfirmed = await overlays.showOverlay(ConfirmDialog, {
        title: TITLES_BY_CAUSE[cause],
        message: `${formatTime(durationSec)} of audio is saved in “${library.getRecord(notebookId).title}”.`,
        cancelLabel: 'Not now',
        confirmLabel: 'Show',
      });
      if (isConfirmed) revealRecording();
    }

    if (!notice) return;
    const { outcome, cause, recording } = notice;
    recorder.clearNotice();
    if (recording) announceRecording(recording, cause);
    else if (outcome === 'empty') overlays.showToast('Nothing was recorded');
    else overlays.showOverlay(MessageDialog, FAILURES_BY_OUTCOME[outcome]);
  }, [library, navigation, notice, overlays, recorder]);
}
