// A program is `{language, source, stdin}`. A run is the sandbox's reply with a checksum of its program.
import { z } from 'zod';

import { computeTextChecksum } from '../../utils/checksum';

export const STALE_NOTICE = 'The code or its input has changed since this run.';
export const TRUNCATION_NOTICE = 'The output was too long, so only its start was kept.';

export const codeRunSchema = z.object({
  stdout: z.string(),
  stderr: z.string(),
  exitCode: z.int().nullable(),
  isTimedOut: z.boolean(),
  isTruncated: z.boolean(),
  programChecksum: z.string(),
});

function computeProgramChecksum({ language, source, stdin }) {
  return computeTextChecksum(JSON.stringify([language, source, stdin]));
}

export function createCodeRun(reply, program) {
  return { ...reply, programChecksum: computeProgramChecksum(program) };
}

export function isRunStale(run, program) {
  return run.programChecksum !== computeProgramChecksum(program);
}

/** Returns how `run` ended as `{label, icon, color}`. `color` is a key of the color palette. */
export function describeOutcome({ isTimedOut, exitCode }) {
  if (isTimedOut) return { label: 'Stopped at the time limit', icon: 'timer-sand', color: 'danger' };
  return exitCode === 0
    ? { label: 'Finished · exit code 0', icon: 'check-circle-outline', color: 'success' }
    : { label: `Failed · exit code ${exitCode}`, icon: 'alert-circle-outline', color: 'danger' };
}
