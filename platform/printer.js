import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

export const printer = {
  /**
   * Resolves to the PDF bytes of self-contained `html`, on paper of `width` × `height` whole points without
   * margins. Scripts may not run, and the size of a CSS pixel depends on the platform.
   */
  async printToPdf({ html, width, height }) {
    // Without `textZoom`, Android scales the text by the system's font size.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
