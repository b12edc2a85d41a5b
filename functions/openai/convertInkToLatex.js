const { z } = require('zod');

const { requestJson, toImagePart } = require('./responses');
const { LATEX_PROMPT } = require('../prompts/math');
const { ServerError } = require('../ServerError');

const outputSchema = z.strictObject({ latex: z.string() });

async function convertInkToLatex({ image }, context) {
  const output = await requestJson(
    { name: 'latexFromInk', schema: outputSchema, instructions: LATEX_PROMPT, content: [toImagePart(image)] },
    context,
  );
  const latex = output.latex.trim();
  if (latex === '') throw new ServerError('no-result', 'the model found no mathematics in the image');
  return { latex };
}

module.exports = { convertInkToLatex };
