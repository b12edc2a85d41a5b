/** Returns "Note page 2" for the page that holds `link`. */
export function formatNotePage(session, link) {
  return `Note page ${session.getRecords('page').findIndex((page) => page.id === link.pageId) + 1}`;
}
