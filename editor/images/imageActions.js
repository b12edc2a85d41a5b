import { importImages } from './importImages';
import { showImageError } from './showImageError';
import { PermissionDialog } from '../../components/PermissionDialog';
import { fitSize } from '../../model/geometry/sizes';
import { createItem } from '../../model/items/items';
import { constrainToSurface } from '../../model/records/surfaceTypes';

const MAX_IMAGE_SIDE = 2048;
/** Of the visible part of the surface. */
const MAX_SIZE_FRACTION = 0.7;
const CASCADE_OFFSET = 24;

/** Returns the bounds of the `index`th image of one insertion. A small image is not enlarged. */
function getImageBounds(editor, size, index) {
  const surface = editor.getSurface();
  const { w, h } = constrainToSurface(editor.view.getVisibleBounds(), surface);
  const maxSize = { w: Math.min(size.w, w * MAX_SIZE_FRACTION), h: h * MAX_SIZE_FRACTION };
  const bounds = editor.getInsertionBounds(fitSize(size, maxSize));
  const offset = index * CASCADE_OFFSET;
  return constrainToSurface({ ...bounds, x: bounds.x + offset, y: bounds.y + offset }, surface);
}

/** Adds the images that `getSources()` resolves to as one undo step, and selects the topmost. */
async function insertImages(editor, getSources) {
  const { adapters, overlays, services, session } = editor;
  try {
    const sources = await getSources();
    const images = await importImages(
      { overlays, imageManipulator: adapters.imageManipulator, sources, maxSide: MAX_IMAGE_SIDE },
      async ({ bytes, extension, size }) => ({
        size,
        imageUri: await services.media.saveBytes(bytes, extension),
      }),
    );
    // There is no scene if the user has left the notebook during the conversion.
    if (images.length === 0 || !editor.getScene()) return;
    const firstOrder = editor.getScene().getNextOrder();
    const items = images.map(({ imageUri, size }, index) =>
      createItem(
        { type: 'imageItem', imageUri, bounds: getImageBounds(editor, size, index) },
        editor.getSurface(),
        firstOrder + index,
      ),
    );
    session.commitChange({ upserts: items });
    editor.selectItems([items.at(-1).id]);
  } catch (error) {
    showImageError(overlays, error);
  }
}

export const pickImageAction = {
  label: 'Photo library',
  icon: 'image-outline',
  run: (editor) => insertImages(editor, () => editor.adapters.imagePicker.pickImages({ multiple: true })),
};

export const takePhotoAction = {
  label: 'Take photo',
  icon: 'camera-outline',
  async run(editor) {
    const { camera, imagePicker } = editor.adapters;
    if (await camera.requestPermission()) {
      await insertImages(editor, imagePicker.takePhoto);
    } else {
      editor.overlays.showOverlay(PermissionDialog, {
        title: 'Camera access is off',
        message:
          'Nibfolio needs the camera to take a photo. Allow it in Settings, or use your photo library instead.',
      });
    }
  },
};
