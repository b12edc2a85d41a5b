import { ScanTextSheet } from './ScanTextSheet';
import { getCenter } from '../../model/geometry/bounds';

export function openScanner(editor) {
  editor.navigation.navigate('Scanner', {
    notebookId: editor.session.notebookId,
    surfaceId: editor.getSurface().id,
    center: getCenter(editor.getInsertionBounds({ w: 0, h: 0 })),
  });
}

export function showScanText(editor, scan) {
  editor.overlays.showOverlay(ScanTextSheet, { session: editor.session, initialScan: scan });
}

export function resumeScanText({ overlays, session }, { baseRecord }) {
  overlays.showOverlay(ScanTextSheet, { session, initialScan: baseRecord, startsEditing: true });
}

export const scanAction = {
  label: 'Scan',
  icon: 'line-scan',
  isAvailable: (editor) => editor.getSurface()?.type === 'page',
  run: openScanner,
};

export const paperSketchAction = {
  label: 'Paper sketch',
  icon: 'line-scan',
  isAvailable: (editor) => editor.getSurface()?.type === 'frame',
  run: openScanner,
};

/** There is no `onTap`: it would take the dots and full stops of handwriting on the scan. */
export const scanBehavior = {
  onOpen: showScanText,
  actions: [
    {
      label: 'Show text',
      icon: 'text-recognition',
      run: (editor) => showScanText(editor, editor.getSelectedItems()[0]),
    },
  ],
};
