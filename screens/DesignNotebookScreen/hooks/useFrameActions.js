import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuSheet } from '../../../components/MenuSheet';
import { PromptDialog } from '../../../components/PromptDialog';
import { useOverlays } from '../../../context/OverlaysContext';
import {
  createFrame,
  createStartFrameChange,
  DEVICE_PRESETS,
  findStartFrame,
} from '../../../model/prototype/frames';
import { MAX_FRAME_NAME_LENGTH } from '../../../model/records/surfaceTypes';
import { formatCount } from '../../../utils/formatting';

const DEVICE_CHOICES = [
  { device: 'phone', label: 'Phone', icon: 'cellphone' },
  { device: 'tablet', label: 'Tablet', icon: 'tablet' },
];

/** The menus that add a frame and that act on one. */
export function useFrameActions({ session, openFrame }) {
  const { showOverlay, showUndoToast } = useOverlays();
  const getFrames = () => session.getRecords('frame');

  function addFrame(device) {
    const frame = createFrame({ notebookId: session.notebookId, device, frames: getFrames() });
    session.commitChange({ upserts: [frame] });
    openFrame(frame.id);
  }

  async function renameFrame(frame) {
    const name = await showOverlay(PromptDialog, {
      title: 'Rename frame',
      label: 'Name',
      initialValue: frame.name,
      lengthLimit: MAX_FRAME_NAME_LENGTH,
    });
    if (name) session.updateRecord(frame.id, { name });
  }

  async function deleteFrame(frame) {
    const linkCount = session
      .getRecords('hotspot')
      .filter((hotspot) => hotspot.targetFrameId === frame.id).length;
    const isConfirmed =
      linkCount === 0 ||
      (await showOverlay(ConfirmDialog, {
        title: `Delete “${frame.name}”?`,
        message: `${formatCount(linkCount, 'link points', 'links point')} to this frame and will be deleted with it.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) showUndoToast(`“${frame.name}” deleted`, await session.deleteSurface(frame));
  }

  function showAddMenu() {
    const actions = DEVICE_CHOICES.map(({ device, ...choice }) => ({
      ...choice,
      detail: `${DEVICE_PRESETS[device].width} × ${DEVICE_PRESETS[device].height}`,
      onPress: () => addFrame(device),
    }));
    showOverlay(MenuSheet, { title: 'Add a frame', actions });
  }

  function showFrameMenu(frame) {
    const actions = [
      { label: 'Rename', icon: 'pencil-outline', onPress: () => renameFrame(frame) },
      findStartFrame(getFrames()).id !== frame.id && {
        label: 'Set as start frame',
        icon: 'flag-outline',
        onPress: () => session.commitChange(createStartFrameChange(getFrames(), frame.id)),
      },
      {
        label: 'Delete frame',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => deleteFrame(frame),
      },
    ];
    showOverlay(MenuSheet, { title: frame.name, actions });
  }

  return { showAddMenu, showFrameMenu };
}
