import { computeTextChecksum } from '../../utils/checksum';

/** Returns the `SourcePart` of `documents` that are already in memory. */
export function createDocumentsPart(documents) {
  return {
    name: 'shard',
    fingerprint: computeTextChecksum(JSON.stringify(documents)),
    loadDocuments: async () => documents,
  };
}
