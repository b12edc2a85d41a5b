/** Represents the top level wherever folders are listed. */
export const TOP_LEVEL_FOLDER = { id: null, name: 'Library' };
