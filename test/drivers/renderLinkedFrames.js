import { renderNewNotebook } from './editorDriver';
import { advanceTime, pressButton } from './renderApp';

/** Opens a design notebook whose "Frame 1" has a hotspot from (50, 50) to (150, 100) that targets "Frame 2". */
export async function renderLinkedFrames(options) {
  const notebook = await renderNewNotebook('design', options);
  await pressButton('Link');
  await notebook.dragPointer([
    [50, 50],
    [150, 100],
  ]);
  await pressButton('New frame');
  await advanceTime(500);
  return notebook;
}
