import { useNavigation } from '@react-navigation/native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuSheet } from '../../components/MenuSheet';
import { PromptDialog } from '../../components/PromptDialog';
import { SurfaceGridSheet } from '../../components/SurfaceGridSheet';
import { useOverlays } from '../../context/OverlaysContext';
import { planFrameDuplication } from '../../model/prototype/frameChanges';
import {
  createFrame,
  createStartFrameChange,
  DEVICE_PRESETS,
  findStartFrame,
} from '../../model/prototype/frames';
import { MAX_FRAME_NAME_LENGTH } from '../../model/records/surfaceTypes';
import { formatCount } from '../../utils/formatting';

const DEVICE_CHOICES = [
  { device: 'phone', label: 'Phone', icon: 'cellphone' },
  { device: 'tablet', label: 'Tablet', icon: 'tablet' },
];

/** The sheets that add, list and act on frames. `activeFrame` is the one that is open in the editor, if any. */
export function useFrameActions({ session, activeFrame, openFrame }) {
  const navigation = useNavigation();
  const { showOverlay, showUndoToast } = useOverlays();
  const getFrames = () => session.getRecords('frame');

  function addFrame(device) {
    const frame = createFrame({ notebookId: session.notebookId, device, frames: getFrames() });
    session.commitChange({ upserts: [frame] });
    openFrame(frame.id);
  }

  async function duplicateFrame(frame) {
    await session.loadInk(frame.id);
    const { frameId, change } = planFrameDuplication(session, frame);
    await session.loadInk(frameId);
    session.commitChange(change);
    openFrame(frameId);
  }

  async function renameFrame(frame) {
    const name = await showOverlay(PromptDialog, {
      title: 'Rename frame',
      label: 'Name',
      initialValue: frame.name,
      lengthLimit: MAX_FRAME_NAME_LENGTH,
    });
    if (name) session.saveDraft(frame, { name });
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
    const copyAction = activeFrame && {
      label: 'Copy of this frame',
      detail: `${activeFrame.name}, with its links`,
      icon: 'plus-box-multiple-outline',
      onPress: () => duplicateFrame(activeFrame),
    };
    showOverlay(MenuSheet, { title: 'Add a frame', actions: [...actions, copyAction] });
  }

  async function showFrameGrid() {
    const frameId = await showOverlay(SurfaceGridSheet, {
      title: 'All frames',
      session,
      type: 'frame',
      getTileProps: ({ id }) => ({
        isActive: id === activeFrame?.id,
        isStart: id === findStartFrame(getFrames()).id,
      }),
    });
    if (frameId) openFrame(frameId);
  }

  function showFrameMenu(frame) {
    const actions = [
      {
        label: 'Play from here',
        icon: 'play-outline',
        onPress: () =>
          navigation.navigate('Play', { notebookId: session.notebookId, startFrameId: frame.id }),
      },
      { label: 'Rename', icon: 'pencil-outline', onPress: () => renameFrame(frame) },
      { label: 'Duplicate frame', icon: 'plus-box-multiple-outline', onPress: () => duplicateFrame(frame) },
      getFrames().length > 1 && {
        label: 'Reorder frames',
        icon: 'view-grid-outline',
        onPress: showFrameGrid,
      },
      findStartFrame(getFrames()).id !== frame.id && {
        label: 'Set as start frame',
        icon: 'flag-outline',
        onPress: () => session.commitChange(createStartFrameChange(getFrames(), frame.id)),
      },
      {
        label: 'Mark as an ending',
        detail: 'An ending needs no way out',
        icon: 'flag-checkered',
        isSelected: frame.isEnding,
        onPress: () => session.updateRecord(frame.id, { isEnding: !frame.isEnding }),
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

  return { showAddMenu, showFrameGrid, showFrameMenu };
}
