/** A download stands for the share sheet. */
export const sharing = {
  shareFile: async ({ uri, fileName }) =>
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
};
