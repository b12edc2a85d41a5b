import { useState } from 'react';

import { ImagePreview } from '../../components/cloud/ImagePreview';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FormulaEditorSheet } from '../formulas/FormulaEditorSheet';

const IMAGE_HEIGHT = 68;
const PLACEMENT_OPTIONS = [
  { value: 'beside', label: 'Beside the ink' },
  { value: 'replace', label: 'Replace the ink' },
];

/** Lets the user correct `draft` against the handwriting in `image`. Closes with `{latex, placement}`. */
export function ConvertedFormulaSheet({ image, draft, onClose }) {
  const [placement, setPlacement] = useState('beside');
  return (
    <FormulaEditorSheet
      title="Check the formula"
      confirmLabel="Add to page"
      draft={draft}
      autoFocus={false}
      header={<ImagePreview image={image} label="Your handwriting" height={IMAGE_HEIGHT} />}
      onClose={(latex) => onClose(latex && { latex, placement })}
    >
      <SegmentedControl options={PLACEMENT_OPTIONS} value={placement} onChange={setPlacement} />
    </FormulaEditorSheet>
  );
}
