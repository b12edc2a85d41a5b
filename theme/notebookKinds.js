/** How each notebook kind is presented. `color` and `tint` are keys of the color palette. */
export const KIND_PRESENTATIONS = {
  design: {
    label: 'Design',
    description: 'Sketch screens, link them, tap through',
    icon: 'cellphone-link',
    color: 'accent',
    tint: 'designTint',
  },
  study: {
    label: 'Study',
    description: 'Read a PDF with your notes beside it',
    icon: 'book-open-variant',
    color: 'link',
    tint: 'studyTint',
  },
  canvas: {
    label: 'Canvas',
    description: 'Ink, formulas and audio on one page',
    icon: 'vector-polyline',
    color: 'canvasKind',
    tint: 'canvasTint',
  },
};
