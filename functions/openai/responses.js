const { zodTextFormat } = require('openai/helpers/zod');

const { ServerError } = require('../ServerError');

const MAX_OUTPUT_TOKEN_COUNT = 6000;

function toImagePart({ mimeType, base64 }) {
  return { type: 'input_image', detail: 'auto', image_url: `data:${mimeType};base64,${base64}` };
}

/** The user's material travels as JSON, so no text in it can pose as part of the prompt's structure. */
function toJsonPart(value) {
  return { type: 'input_text', text: JSON.stringify(value) };
}

function getContentParts(response, type) {
  return response.output
    .filter((item) => item.type === 'message')
    .flatMap((message) => message.content)
    .filter((part) => part.type === type);
}

/** Calls the Responses API without storing the response. Throws if it is refused or incomplete. */
async function createResponse(parameters, { openai, modelNames, signal }) {
  const response = await openai.responses.create(
    {
      model: modelNames.text,
      reasoning: { effort: 'low' },
      max_output_tokens: MAX_OUTPUT_TOKEN_COUNT,
      ...parameters,
      store: false,
    },
    { signal },
  );
  if (
    getContentParts(response, 'refusal').length > 0 ||
    response.incomplete_details?.reason === 'content_filter'
  ) {
    throw new ServerError('model-refused', `response ${response.id} is a refusal`);
  }
  if (response.status !== 'completed') {
    throw new ServerError('bad-reply', `response ${response.id} has status ${response.status}`);
  }
  return response;
}

/** Sends `content` as one user message and returns the model's JSON output, validated by `schema`. */
async function requestJson({ name, schema, instructions, content }, context) {
  const response = await createResponse(
    { instructions, input: [{ role: 'user', content }], text: { format: zodTextFormat(schema, name) } },
    context,
  );
  try {
    return schema.parse(JSON.parse(response.output_text));
  } catch (error) {
    throw new ServerError(
      'bad-reply',
      `response ${response.id} does not match schema ${name}: ${error.name}`,
    );
  }
}

module.exports = { createResponse, getContentParts, requestJson, toImagePart, toJsonPart };
