import { formatCount } from '../../utils/formatting';

/** Returns text such as "2 folders and 1 tag" for counts by singular noun. Zero counts are left out. */
export function describeCounts(countsByNoun) {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

export function describeContents({ notebookCount, mediaCount }) {
  return describeCounts({ notebook: notebookCount, attachment: mediaCount });
}
