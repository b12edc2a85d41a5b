@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page is transparent, so the app's own background shows between PDF pages. */
:root {
  color-scheme: normal;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  text-size-adjust: none;
}

body {
  margin: 0;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer {
  box-sizing: border-box;
  width: max-content;
  min-width: 100%;
  /* The last page scrolls clear of the app's floating controls. */
  padding: 8px 8px 112px;
}

.pdfViewer.removePageBorders .page {
  margin: 0 auto 8px;
  box-shadow: 0 1px 6px rgb(0 0 0 / 10%);
  isolation: isolate;
}

.textLayer {
  outline: none;
}

.textLayer ::selection {
  background: color-mix(in srgb, var(--link-color) 28%, transparent);
}

.textLayer .highlight {
  --highlight-bg-color: color-mix(in srgb, var(--match-color) 40%, transparent);
  --highlight-selected-bg-color: color-mix(in srgb, var(--current-match-color) 45%, transparent);
}

.annotationLayer .textAnnotation img {
  content: url('pdfjs-dist/legacy/web/images/annotation-note.svg');
}

.marks {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: currentcolor;
  mix-blend-mode: multiply;
  pointer-events: none;
}

.marks .pdfHighlight {
  fill-opacity: 0.36;
}

.marks .passageLink {
  fill-opacity: 0.12;
  stroke: currentcolor;
  stroke-opacity: 0.4;
  stroke-width: 0.6;
}

.marks .revealed {
  fill-opacity: 0.18;
  animation: pulse 450ms ease-in-out 4 alternate;
}

.marks .area {
  fill-opacity: 0.1;
  stroke: currentcolor;
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}

@keyframes pulse {
  to {
    fill-opacity: 0.4;
  }
}

@media (prefers-reduced-motion: reduce) {
  .marks .revealed {
    animation: none;
  }
}

#area-picker {
  position: fixed;
  inset: 0;
  z-index: 1;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

#area-picker > div {
  position: absolute;
  border-radius: 2px;
  outline: 2px solid var(--link-color);
  box-shadow: 0 0 0 200vmax rgb(0 0 0 / 18%);
}
