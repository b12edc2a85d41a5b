// A batch is a revision log with short lines, so that a large one is coded without blocking input.
import { parseRevision } from '../../model/records/parseRevision';
import { AppError } from '../../utils/AppError';
import { decodeLatin1 } from '../../utils/bytes';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { formatLogLine, parseLog } from '../storage/revisionLog';

const LINE_REVISION_COUNT = 50;
const LINE_FEED = 10;

export async function encodeBatch(revisions) {
  const yieldIfDue = createTimeSlicer();
  const lines = [];
  for (let index = 0; index < revisions.length; index += LINE_REVISION_COUNT) {
    lines.push(formatLogLine(revisions.slice(index, index + LINE_REVISION_COUNT)));
    await yieldIfDue();
  }
  return new TextEncoder().encode(lines.join(''));
}

/** Resolves to the validated revisions of a batch. Rejects with `record-invalid` or `format-too-new`. */
export async function decodeBatch(bytes) {
  const yieldIfDue = createTimeSlicer();
  const revisions = [];
  let start = 0;
  while (start < bytes.length) {
    const end = bytes.indexOf(LINE_FEED, start) + 1;
    const [entry] = parseLog(decodeLatin1(bytes.subarray(start, end))).entries;
    if (!entry) throw new AppError('record-invalid', `the batch has an unreadable line at byte ${start}`);
    entry.forEach((value) => revisions.push(parseRevision(value)));
    start = end;
    await yieldIfDue();
  }
  return revisions;
}
