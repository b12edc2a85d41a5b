const { createResponse, toImagePart, toJsonPart } = require('./responses');
const { ASK_PROMPT } = require('../prompts/ask');

/** Returns the conversation: the material, the earlier turns, then the question. */
function buildConversation({ question, images, text, pages, history }) {
  const imageParts = images.flatMap(({ pageNumber, label, ...image }) => [
    toJsonPart({ nextImage: label === undefined ? 'circled area' : { pageNumber, label } }),
    toImagePart(image),
  ]);
  return [
    { role: 'user', content: [toJsonPart({ text, pages }), ...imageParts] },
    ...history.flatMap((turn) => [
      { role: 'user', content: turn.question },
      { role: 'assistant', content: turn.answer },
    ]),
    { role: 'user', content: question },
  ];
}

async function answerQuestion(payload, context) {
  const response = await createResponse(
    { instructions: ASK_PROMPT, input: buildConversation(payload) },
    context,
  );
  return { answer: response.output_text };
}

module.exports = { answerQuestion, buildConversation };
