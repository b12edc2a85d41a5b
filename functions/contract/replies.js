const { z } = require('zod');

const { LIMITS } = require('./payloads');

const MAX_NOTE_COUNT = 10;
const MAX_NOTE_LENGTH = 280;

/** Closing quotes, closing brackets, spaces and direction marks, which may follow a question mark. */
const TRAILING_CHARACTERS = /[\s"'’”“»«)）」』\u200e\u200f]+$/;
const QUESTION_ENDINGS = [
  // Latin, full-width, Arabic and Ethiopic question marks.
  /[?？؟፧]$/,
  // Greek uses a semicolon.
  /[\u0386-\u03ce]{3}[^.!]*[;\u037e]$/,
  // Armenian marks the questioned word, not the end of the sentence.
  /՞[^։:.]*[։:.]?$/,
  // Formal Japanese ends with the particle か and a full stop.
  /か。$/,
];

function isQuestion(text) {
  const sentence = text.replace(TRAILING_CHARACTERS, '');
  return sentence.length > 1 && QUESTION_ENDINGS.some((ending) => ending.test(sentence));
}

function isAnchoredIn(surfaces, { parentId, x, y }) {
  return surfaces.some(
    ({ id, bounds }) =>
      id === parentId &&
      x >= bounds.x &&
      x <= bounds.x + bounds.w &&
      y >= bounds.y &&
      y <= bounds.y + bounds.h,
  );
}

function buildCritiqueSchema({ surfaces }) {
  const noteSchema = z.strictObject({
    anchor: z
      .strictObject({ parentId: z.string(), x: z.number(), y: z.number() })
      .refine((anchor) => isAnchoredIn(surfaces, anchor)),
    text: z.string().max(MAX_NOTE_LENGTH).refine(isQuestion),
  });
  return z.strictObject({ notes: z.array(noteSchema).min(1).max(MAX_NOTE_COUNT) });
}

const markdownSchema = z.string().trim().min(1);
const webUrlSchema = z.string().regex(/^https?:\/\//);

function buildExplanationSchema(payload) {
  const rowSchema = z.object({
    id: z.enum(payload.rows.map(({ id }) => id)),
    steps: z.array(markdownSchema).min(1),
  });
  return z
    .object({ rows: z.array(rowSchema) })
    .refine(({ rows }) => payload.rows.every(({ id }) => rows.some((row) => row.id === id)));
}

/** Each function returns the schema of a valid reply to its `payload` argument. */
const SCHEMA_BUILDERS = {
  ask: () => z.object({ answer: markdownSchema }),
  search: () =>
    z.object({
      answer: markdownSchema,
      sources: z.array(
        z.object({ number: z.int(), title: z.string(), domain: z.string(), url: webUrlSchema }),
      ),
    }),
  latexFromInk: () => z.object({ latex: z.string().min(1).max(LIMITS.latexLength) }),
  critique: buildCritiqueSchema,
  explainStudy: buildExplanationSchema,
  runCode: () =>
    z.object({
      stdout: z.string(),
      stderr: z.string(),
      exitCode: z.int().nullable(),
      isTimedOut: z.boolean(),
      isTruncated: z.boolean(),
    }),
  transcribe: () => z.object({ text: z.string(), durationSec: z.number() }),
};

/** Returns the validated `reply` to `payload`, or undefined. The server and the app both call it. */
function parseReply(feature, payload, reply) {
  return SCHEMA_BUILDERS[feature](payload).safeParse(reply).data;
}

module.exports = { MAX_NOTE_COUNT, MAX_NOTE_LENGTH, isAnchoredIn, isQuestion, parseReply, webUrlSchema };
