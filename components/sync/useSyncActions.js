import { SyncSetupSheet } from './SyncSetupSheet';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { MessageDialog } from '../MessageDialog';

export function useSyncActions() {
  const { sync, settings } = useServices();
  const { showOverlay } = useOverlays();

  async function chooseLocation() {
    try {
      await sync.chooseLocation();
    } catch (error) {
      console.warn('chooseLocation failed', error);
      showOverlay(MessageDialog, {
        title: 'Can’t use that folder',
        message: 'Nibfolio wasn’t given access to it. Choose a folder that you can save files in.',
      });
    }
  }

  async function enableSync() {
    const { syncLocation, isDriveDenied } = settings.getState();
    if (isDriveDenied) await chooseLocation();
    else if (syncLocation) sync.enableSync();
    else if (await showOverlay(SyncSetupSheet)) await chooseLocation();
  }

  return { chooseLocation, enableSync, disableSync: sync.disableSync, syncNow: sync.syncNow };
}
