import { formatLogLine, parseLog } from './revisionLog';

const FILE_NAME_PATTERN = /^(\d+)\.(snapshot|journal)$/;
const TEMPORARY_FILE_NAME = 'snapshot.tmp';
const MAX_FILE_COUNT = 8;
const MIN_COMPACTED_JOURNAL_LENGTH = 64 * 1024;

async function readLogFile(fileStore, path) {
  let text;
  try {
    text = await fileStore.readText(path);
  } catch (error) {
    console.warn(`cannot read ${path}`, error);
    return { path, entries: [], isDamaged: true };
  }
  const { entries, hasDamagedLine, isTruncated } = parseLog(text);
  // An interrupted append truncates a journal. A snapshot is renamed into place only when complete.
  const isSnapshot = path.endsWith('.snapshot');
  return {
    path,
    entries,
    isSnapshot,
    length: text.length,
    isDamaged: hasDamagedLine || (isSnapshot && isTruncated),
  };
}

/**
 * Reads the numbered snapshots and journals in `directory`, passing the revisions of each line to
 * `onRevisions`. Merging revisions is idempotent, so files left by an interrupted compaction do no
 * harm. No file is overwritten, and a file in `damagedPaths` is never removed.
 */
export async function openPartitionFiles(fileStore, directory, onRevisions) {
  const names = (await fileStore.list(directory)).filter((name) => FILE_NAME_PATTERN.test(name));
  let lastFileNumber = Math.max(0, ...names.map((name) => parseInt(name, 10)));
  let intactFiles = [];
  let journal = null;
  let isCompactionRequested = false;
  const damagedPaths = [];

  for (const name of names) {
    const { entries, isDamaged, ...file } = await readLogFile(fileStore, `${directory}/${name}`);
    entries.forEach(onRevisions);
    if (isDamaged) damagedPaths.push(file.path);
    else intactFiles.push(file);
  }

  function allocatePath(extension) {
    lastFileNumber += 1;
    return `${directory}/${lastFileNumber}.${extension}`;
  }

  function sumLengths(files) {
    return files.reduce((total, file) => total + file.length, 0);
  }

  async function replaceIntactFiles(files) {
    const replacedFiles = intactFiles;
    intactFiles = files;
    journal = null;
    for (const file of replacedFiles) await fileStore.remove(file.path);
  }

  return {
    damagedPaths,
    removeIntactFiles: () => replaceIntactFiles([]),

    async appendRevisions(revisions) {
      if (!journal) {
        journal = { path: allocatePath('journal'), isSnapshot: false, length: 0 };
        intactFiles.push(journal);
      }
      const line = formatLogLine(revisions);
      try {
        await fileStore.append(journal.path, line);
        journal.length += line.length;
      } catch (error) {
        // The journal may now end in an incomplete line, so the retry starts a new file.
        journal = null;
        throw error;
      }
    },

    requestCompaction() {
      isCompactionRequested = true;
    },

    needsCompaction() {
      if (isCompactionRequested) return true;
      const journalLength = sumLengths(intactFiles.filter((file) => !file.isSnapshot));
      const threshold = Math.max(MIN_COMPACTED_JOURNAL_LENGTH, sumLengths(intactFiles) / 4);
      return intactFiles.length > MAX_FILE_COUNT || journalLength > threshold;
    },

    /** Replaces the intact files with one snapshot of `revisions`, which must cover all of them. */
    async writeSnapshot(revisions) {
      const line = formatLogLine(revisions);
      const temporaryPath = `${directory}/${TEMPORARY_FILE_NAME}`;
      const snapshot = { path: allocatePath('snapshot'), isSnapshot: true, length: line.length };
      try {
        await fileStore.write(temporaryPath, line);
        await fileStore.rename(temporaryPath, snapshot.path);
      } catch (error) {
        await fileStore.remove(temporaryPath);
        throw error;
      }
      isCompactionRequested = false;
      await replaceIntactFiles([snapshot]);
    },
  };
}
