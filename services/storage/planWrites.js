import { compareKeyDepth, getPartitionKey } from './partitionKeys';
import { groupBy } from '../../utils/collections';

function groupFromContainersToContents(revisions) {
  return [...groupBy(revisions, getPartitionKey)].sort(([first], [second]) => compareKeyDepth(first, second));
}

/**
 * Returns the journal lines for `revisions` as `[partitionKey, revisions]` pairs, in an order that is
 * safe to interrupt: contents are written before their container appears, and deleted after it is gone.
 * The outermost partition gets one line, which is the point at which the change takes effect.
 */
export function planWrites(revisions) {
  const [outermostWrite, ...innerWrites] = groupFromContainersToContents(revisions);
  const innerRevisions = innerWrites.flatMap(([, partitionRevisions]) => partitionRevisions);
  return [
    ...groupFromContainersToContents(innerRevisions.filter((revision) => !revision.isTombstone)).reverse(),
    outermostWrite,
    ...groupFromContainersToContents(innerRevisions.filter((revision) => revision.isTombstone)),
  ];
}
