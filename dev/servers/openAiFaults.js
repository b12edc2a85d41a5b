// The faults that a request can select with its X-Stand-In-Fault header.
const { buildMessage, buildTextMessage } = require('./buildResponse');

const SLOW_DELAY_MS = 3000;

/** Like OpenAI's, these error messages quote the request, which the server must not log. */
function sendError(status, code) {
  return ({ body }, response) =>
    response
      .status(status)
      .json({ error: { code, message: `Sample error for ${JSON.stringify(body.input)}` } });
}

/** Express middleware that runs before a model's answer. */
const TRANSPORT_FAULTS = {
  rateLimit: sendError(429, 'rate_limit_exceeded'),
  serverError: sendError(500, 'server_error'),
  /** Sends the headers and never the body. */
  stall: (request, response) => response.type('json').flushHeaders(),
  slow: (request, response, next) => setTimeout(next, SLOW_DELAY_MS),
};

const getText = ({ output }) => output.at(-1).content[0].text;
const replaceText = (text) => ({ output: [buildTextMessage({ text })] });
const editJson = (getOutput) => (response) =>
  replaceText(JSON.stringify(getOutput(JSON.parse(getText(response)))));
const editFirstNote = (fields) =>
  editJson(({ notes: [first, ...others] }) => ({ notes: [{ ...first, ...fields }, ...others] }));
const editItem =
  (type, fields) =>
  ({ output }) => ({
    output: output.map((item) => (item.type === type ? { ...item, ...fields } : item)),
  });

/** Each returns the fields that replace those of a good Responses API object. */
const REPLY_FAULTS = {
  refusal: () => ({ output: [buildMessage({ type: 'refusal', refusal: 'Sample refusal.' })] }),
  incomplete: () => ({ status: 'incomplete', incomplete_details: { reason: 'max_output_tokens' } }),
  malformed: (response, body) => replaceText(body.text ? `Not JSON: ${JSON.stringify(body.input)}` : ''),

  strokes: editJson((output) => ({ ...output, strokes: [{ points: [[0, 0, 0.5, 0]] }] })),
  bodyText: editFirstNote({ bodyText: 'A paragraph for the page.' }),
  statement: editFirstNote({ text: 'Move this button to the bottom.' }),
  leadingStatement: editFirstNote({ text: 'The root is x = 3. Can you see why?' }),
  repeatedNote: editFirstNote({ text: 'Sample: Was this asked before?' }),
  elevenNotes: editJson(({ notes }) => ({ notes: Array(11).fill(notes[0]) })),
  longNote: editFirstNote({ text: `${'a'.repeat(280)}?` }),
  unknownAnchor: editFirstNote({ surfaceId: 'unknown' }),
  outOfBoundsAnchor: editFirstNote({ x: 1.2 }),
  noValidAnchor: editJson(({ notes }) => ({ notes: notes.map((note) => ({ ...note, y: -1 })) })),
  noNotes: editJson(() => ({ notes: [] })),

  noMath: editJson(() => ({ latex: '' })),
  missingRow: editJson(({ rows }) => ({ rows: rows.slice(1) })),
  noSources: () => replaceText('Sample answer: no reliable source covers this.'),

  alteredCommand: editItem('shell_call', { action: { commands: ['echo 42'] } }),
  noShellOutput: editItem('shell_call_output', { output: [] }),
  longOutput: editItem('shell_call_output', {
    output: [{ stdout: 'Sample line\n'.repeat(700), stderr: '', outcome: { type: 'exit', exit_code: 0 } }],
  }),
};

module.exports = { REPLY_FAULTS, TRANSPORT_FAULTS };
