import { MessageDialog } from '../../components/MessageDialog';

function describeError({ code, details }) {
  if (code === 'image-too-large') {
    const megapixelCount = Math.ceil(details.pixelCount / 1e6);
    return {
      title: 'This image is too large',
      message: `It has ${megapixelCount} megapixels, and the limit is 50. Choose a smaller copy. Nothing was added.`,
    };
  }
  if (code === 'image-unreadable') {
    return {
      title: 'Can’t open this image',
      message:
        'It is damaged, or in a format that this device can’t read. Try a JPEG or PNG copy. Nothing was added.',
    };
  }
  return {
    title: 'Couldn’t add the image',
    message:
      'Check that this device has free space and that the photo has finished downloading, then try again.',
  };
}

/** Tells the user why picking, capturing, converting or saving an image failed. */
export function showImageError(overlays, error) {
  console.warn('cannot add image', error);
  overlays.showOverlay(MessageDialog, describeError(error));
}
