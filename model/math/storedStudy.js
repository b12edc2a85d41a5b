// The study of a formula block, as kept in its `studyResult`.
import { z } from 'zod';

import { concatNotations, createNotation, joinNotations, SYMBOLS } from './display/notation';
import { memoizeRecent } from './memoizeRecent';

/** Raise this when results change, so that stored ones are worked out again. */
const STUDY_VERSION = 3;

const notationSchema = z.object({ latex: z.string(), text: z.string() });
const signSchema = z.number().nullable();

/** The parts that are displayed. A result from another device or a backup is used only if it has them. */
const storedStudySchema = z.object({
  version: z.literal(STUDY_VERSION),
  rows: z.array(
    z.object({
      id: z.string(),
      label: z.string(),
      values: z.array(notationSchema),
      separator: z.enum(['comma', 'union']),
      words: z.string(),
      note: z.string(),
    }),
  ),
  signTable: z
    .object({
      columns: z.array(
        z.object({ position: notationSchema, slopeSign: signSchema, value: notationSchema.nullable() }),
      ),
      signs: z.array(signSchema),
      note: z.string(),
    })
    .nullable(),
  graph: z.object({
    window: z
      .object({ xMin: z.number(), xMax: z.number(), yMin: z.number(), yMax: z.number() })
      .refine(({ xMin, xMax, yMin, yMax }) => xMin < xMax && yMin < yMax),
    markers: z.array(z.object({ x: z.number(), y: z.number(), kind: z.string() })),
    poles: z.array(z.number()),
    lines: z.array(z.object({ slope: z.number(), intercept: z.number() })),
    period: z.number().positive().nullable(),
  }),
});

const computeStorableStudy = memoizeRecent(40, (latex) => {
  const { computeFunctionStudy } = require('./computeFunctionStudy');
  return { version: STUDY_VERSION, latex, ...computeFunctionStudy(latex) };
});

/** Returns `studyResult` if that is the present study of `latex`, and otherwise works one out. */
export function getFunctionStudy({ latex, studyResult }) {
  const isCurrent = studyResult?.latex === latex && storedStudySchema.safeParse(studyResult).success;
  return isCurrent ? studyResult : computeStorableStudy(latex);
}

/** Returns the answer of `row` as `{latex, text}`. Both include any note that limits it. */
export function getRowAnswer({ values, separator, words, note }) {
  const answer =
    values.length > 0 ? joinNotations(values, SYMBOLS[separator]) : createNotation(`\\text{${words}}`, words);
  return note ? concatNotations(answer, createNotation(`\\quad\\text{(${note})}`, ` (${note})`)) : answer;
}

/** Returns `study` as `[{id, label, latex, text}]`, or `[]` if it is an error. */
export function getStudyRows(study) {
  return (study.rows ?? []).map((row) => ({ id: row.id, label: row.label, ...getRowAnswer(row) }));
}
