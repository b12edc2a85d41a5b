// `pageLabels` holds the printed number of each physical page, such as ['i', 'ii', '1', '2'].

/** Returns "142 of 912", or "p. xii · 14 of 912" where the printed number differs from the physical one. */
export function formatPagePosition(pageLabels, pdfPage) {
  const position = `${pdfPage} of ${pageLabels.length}`;
  const label = pageLabels[pdfPage - 1];
  return label === String(pdfPage) ? position : `p. ${label} · ${position}`;
}

/** Returns the physical page that the typed `input` names, or null. A printed number takes precedence. */
export function findPdfPage(pageLabels, input) {
  const text = input.normalize('NFKC').trim().toLowerCase();
  const number = text.replace(/^(page|p)\.?\s*/, '').replace(/^0+(?=\d)|,(?=\d{3})/g, '');
  const labelIndex = pageLabels.findIndex((label) => [text, number].includes(label.toLowerCase()));
  if (labelIndex >= 0) return labelIndex + 1;
  return /^[1-9]\d*$/.test(number) && Number(number) <= pageLabels.length ? Number(number) : null;
}

export function areLabelsNumeric(pageLabels) {
  return pageLabels.every((label) => /^\d+$/.test(label));
}
