const { z } = require('zod');

/** Lengths are in characters. */
const LIMITS = {
  payloadLength: 12_000_000,
  audioBase64Length: 3_000_000,
  questionLength: 2000,
  latexLength: 2000,
  codeLength: 50_000,
  nameLength: 200,
  remarkLength: 2000,
  textLength: 50_000,
  /** Holds the transcript of the longest recording. */
  regionTextLength: 300_000,
  imageCount: 10,
  pageCount: 30,
  historyCount: 20,
  surfaceCount: 30,
  listCount: 200,
  missCount: 2000,
};

const NOTE_STATUSES = ['open', 'checked', 'dismissed'];

const buildListSchema = (schema, maxCount = LIMITS.listCount) => z.array(schema).max(maxCount).default([]);
const buildRequiredTextSchema = (maxLength) => z.string().trim().min(1).max(maxLength);

const idSchema = z.string().min(1).max(100);
const nameSchema = z.string().max(LIMITS.nameLength);
const remarkSchema = z.string().max(LIMITS.remarkLength);
const textSchema = z.string().max(LIMITS.textLength);
const questionSchema = buildRequiredTextSchema(LIMITS.questionLength);
const base64Schema = z.string().regex(/^[A-Za-z0-9+/]+={0,2}$/);
const pointSchema = z.strictObject({ x: z.number(), y: z.number() });
const boundsSchema = pointSchema.extend({ w: z.number().positive(), h: z.number().positive() });
const imageSchema = z.strictObject({ mimeType: z.enum(['image/png', 'image/jpeg']), base64: base64Schema });
const pageNumberSchema = z.int().nonnegative();

const askSchema = z.strictObject({
  question: questionSchema,
  /** An image of a PDF page has that page's `pageNumber` and `label`. */
  images: buildListSchema(
    imageSchema.extend({ pageNumber: pageNumberSchema.optional(), label: nameSchema.optional() }),
    LIMITS.imageCount,
  ),
  /** The typed and recognized text inside the circled area. */
  text: z.string().max(LIMITS.regionTextLength).default(''),
  /** PDF passages or whole pages. `label` is the printed page label, such as "xii". */
  pages: buildListSchema(
    z.strictObject({ pageNumber: pageNumberSchema, label: nameSchema, text: textSchema }),
    LIMITS.pageCount,
  ),
  history: buildListSchema(
    z.strictObject({ question: questionSchema, answer: textSchema }),
    LIMITS.historyCount,
  ),
});

/** A frame or page. `image` shows exactly `bounds`; all coordinates are those of the surface. */
const surfaceSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  bounds: boundsSchema,
  image: imageSchema,
  text: textSchema.default(''),
  formulas: buildListSchema(z.string().max(LIMITS.latexLength)),
  passages: buildListSchema(z.strictObject({ label: nameSchema, text: textSchema })),
  links: buildListSchema(z.strictObject({ bounds: boundsSchema, targetName: nameSchema })),
  flowChecks: buildListSchema(remarkSchema),
  misses: buildListSchema(
    z.strictObject({ task: remarkSchema, points: buildListSchema(pointSchema, LIMITS.missCount) }),
  ),
  earlierQuestions: buildListSchema(
    z.strictObject({
      question: remarkSchema,
      reply: remarkSchema.default(''),
      status: z.enum(NOTE_STATUSES).default('open'),
    }),
  ),
});

const SCHEMAS = {
  ask: askSchema,
  search: askSchema,
  latexFromInk: z.strictObject({ image: imageSchema }),
  critique: z.strictObject({
    scope: z.enum(['frames', 'notes']),
    surfaces: z.array(surfaceSchema).min(1).max(LIMITS.surfaceCount),
  }),
  explainStudy: z.strictObject({
    latex: buildRequiredTextSchema(LIMITS.latexLength),
    rows: z
      .array(z.strictObject({ id: idSchema, label: nameSchema, value: textSchema }))
      .min(1)
      .max(LIMITS.listCount),
  }),
  runCode: z.strictObject({
    language: z.enum(['python', 'javascript']),
    source: z.string().min(1).max(LIMITS.codeLength),
    stdin: z.string().max(LIMITS.codeLength).default(''),
  }),
  transcribe: z.strictObject({
    /** ADTS AAC or a complete WAV file. */
    audioBase64: base64Schema.max(LIMITS.audioBase64Length),
    /** A BCP 47 tag, such as "cy-GB". */
    language: z
      .string()
      .max(35)
      .regex(/^[a-z]{2,3}([-_][A-Za-z0-9]+)*$/),
  }),
};

/**
 * Returns `{payload}` with defaults filled in, or `{failure}`, the `[code, message, details]` of an error.
 * A failure names the field and the limit, and never quotes content.
 */
function parsePayload(feature, input) {
  const { data: payload, error } = SCHEMAS[feature].safeParse(input);
  if (error) {
    const [{ code, path, maximum }] = error.issues;
    const message = `payload.${path.join('.')} of ${feature} is invalid: ${code}`;
    if (code !== 'too_big') return { failure: ['invalid-request', message] };
    const field = path.findLast((key) => typeof key === 'string');
    return { failure: ['too-large', message, { field, maximum }] };
  }
  const { length } = JSON.stringify(payload);
  if (length > LIMITS.payloadLength) {
    return {
      failure: ['too-large', `payload has ${length} characters; the limit is ${LIMITS.payloadLength}`],
    };
  }
  return { payload };
}

module.exports = { LIMITS, NOTE_STATUSES, parsePayload };
