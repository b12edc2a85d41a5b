const { randomUUID } = require('node:crypto');

const samples = require('./sampleOutputs');
const { CRITIQUE_PROMPTS } = require('../../functions/prompts/critique');

function buildMessage(part) {
  return {
    type: 'message',
    id: `msg_${randomUUID()}`,
    role: 'assistant',
    status: 'completed',
    content: [part],
  };
}

function buildTextMessage({ text, annotations = [] }) {
  return buildMessage({ type: 'output_text', text, annotations });
}

function readJsonParts({ input }) {
  return input[0].content.filter(({ type }) => type === 'input_text').map(({ text }) => JSON.parse(text));
}

/** Structured outputs, by the name of the requested schema. */
const JSON_BUILDERS = {
  latexFromInk: () => ({ latex: samples.SAMPLE_LATEX }),
  explainStudy: (body) => samples.buildExplanation(readJsonParts(body)[0]),
  critique: (body) => ({
    notes: samples.buildNotes(
      body.instructions === CRITIQUE_PROMPTS.frames ? 'frames' : 'notes',
      readJsonParts(body),
    ),
  }),
};

function buildShellItems(command, files) {
  const { 'stdin.txt': stdin = '', ...sources } = files;
  const shared = { call_id: `call_${randomUUID()}`, status: 'completed' };
  return [
    {
      ...shared,
      type: 'shell_call',
      action: { commands: [command], timeout_ms: 12_000, max_output_length: 20_000 },
    },
    {
      ...shared,
      type: 'shell_call_output',
      max_output_length: 20_000,
      output: [samples.buildShellOutput({ source: Object.values(sources)[0], stdin })],
    },
    buildTextMessage({ text: 'done' }),
  ];
}

function buildOutput(body, filesByContainerId) {
  const tool = body.tools?.[0];
  if (tool?.type === 'shell')
    return buildShellItems(body.input, filesByContainerId.get(tool.environment.container_id));
  if (tool?.type === 'web_search') {
    return [{ type: 'web_search_call', status: 'completed' }, buildTextMessage(samples.buildSearchAnswer())];
  }
  const text = body.text
    ? JSON.stringify(JSON_BUILDERS[body.text.format.name](body))
    : samples.buildAnswer({ pages: readJsonParts(body)[0].pages, isFollowUp: body.input.length > 2 });
  return [buildTextMessage({ text })];
}

/** Returns the Responses API object that answers the request `body`. */
function buildResponse(body, filesByContainerId) {
  return {
    id: `resp_${randomUUID()}`,
    object: 'response',
    model: body.model,
    status: 'completed',
    incomplete_details: null,
    output: buildOutput(body, filesByContainerId),
  };
}

module.exports = { buildMessage, buildResponse, buildTextMessage };
