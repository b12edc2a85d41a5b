import { useState } from 'react';

import { formatPageRange, parsePageRange } from '../../model/export/pageRange';

function readPageRange(text, pageCount) {
  try {
    return { pageNumbers: parsePageRange(text, pageCount), error: null };
  } catch ({ code }) {
    const isOutOfBounds = code === 'page-range-out-of-bounds';
    return {
      pageNumbers: [],
      error: isOutOfBounds
        ? `Use numbers from 1 to ${pageCount}.`
        : 'Use numbers and ranges, such as 1–3, 5.',
    };
  }
}

/** Holds a typed page range: `{text, setText, pageNumbers, error, togglePage(pageNumber)}`. Blank text means all. */
export function usePageRange(pageCount) {
  const [text, setText] = useState('');
  const { pageNumbers, error } = readPageRange(text, pageCount);

  /** The last selected page stays selected. */
  function togglePage(pageNumber) {
    const otherNumbers = pageNumbers.filter((otherNumber) => otherNumber !== pageNumber);
    const nextNumbers = pageNumbers.includes(pageNumber) ? otherNumbers : [...otherNumbers, pageNumber];
    if (nextNumbers.length > 0) setText(nextNumbers.length === pageCount ? '' : formatPageRange(nextNumbers));
  }

  return { text, setText, pageNumbers, error, togglePage };
}
