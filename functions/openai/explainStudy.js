const { z } = require('zod');

const { requestJson, toJsonPart } = require('./responses');
const { EXPLAIN_STUDY_PROMPT } = require('../prompts/math');

const outputSchema = z.strictObject({
  rows: z.array(z.strictObject({ id: z.string(), steps: z.array(z.string()) })),
});

function explainStudy(payload, context) {
  return requestJson(
    {
      name: 'explainStudy',
      schema: outputSchema,
      instructions: EXPLAIN_STUDY_PROMPT,
      content: [toJsonPart(payload)],
    },
    context,
  );
}

module.exports = { explainStudy };
