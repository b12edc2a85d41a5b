import { expect } from './fixtures';

export function getPlayingFrame({ page }, name) {
  return page.getByRole('img', { name: `Playing ${name}`, exact: true });
}

export function getPlayLink({ page }, targetName) {
  return page.getByRole('link', { name: `Go to ${targetName}`, exact: true });
}

/** In Play, taps the link to `targetName` and waits for `expectedName` to show. */
export async function followLink(app, targetName, expectedName = targetName) {
  await app.tapOver(getPlayLink(app, targetName));
  await expect(getPlayingFrame(app, expectedName)).toBeVisible();
}

export async function openSample(app, title) {
  await app.runDevCommand(`Add ${title}`);
  await app.openNotebook(title);
}
