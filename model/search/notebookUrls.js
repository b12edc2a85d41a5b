const NOTEBOOK_URL_PATTERN = /^nibfolio:\/{2,3}notebook\/([^/?#]*)/i;

export function createNotebookUrl(notebookId) {
  return `nibfolio://notebook/${notebookId}`;
}

/** Returns the notebook id in `url`, which may name no notebook, or null for any other kind of URL. */
export function parseNotebookUrl(url) {
  return NOTEBOOK_URL_PATTERN.exec(url)?.[1].toLowerCase() ?? null;
}
