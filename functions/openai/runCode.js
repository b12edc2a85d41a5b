const logger = require('firebase-functions/logger');
const { toFile } = require('openai');

const { createResponse } = require('./responses');
const { RUN_CODE_PROMPT } = require('../prompts/runCode');
const { ServerError } = require('../ServerError');

const RUNTIMES = {
  python: { fileName: 'main.py', interpreter: 'python3 -u' },
  javascript: { fileName: 'main.js', interpreter: 'node' },
};
const RUN_TIMEOUT_SEC = 8;
/** The exit code of timeout(1) when it stops the program. */
const TIMEOUT_EXIT_CODE = 124;
const MAX_STREAM_BYTES = 8000;
const DELETE_TIMEOUT_MS = 3000;

/** Uploads `text` and returns its path in the container. No text of the user's enters the command. */
async function uploadFile(containerId, fileName, text, { openai, signal }) {
  const file = await toFile(Buffer.from(text), fileName);
  const { path } = await openai.containers.files.create(containerId, { file }, { signal });
  if (!/^\/[\w./-]+$/.test(path))
    throw new ServerError('sandbox-failed', `the path of ${fileName} is not shell-safe`);
  return path;
}

/** Prints one byte more than `MAX_STREAM_BYTES` of each stream, which shows whether it was cut. */
function buildCommand(interpreter, sourcePath, stdinPath) {
  const run = `timeout -k 1 ${RUN_TIMEOUT_SEC} ${interpreter} ${sourcePath} <${stdinPath} >/tmp/out 2>/tmp/err`;
  const printStart = `head -c ${MAX_STREAM_BYTES + 1}`;
  return `(${run}; code=$?; ${printStart} /tmp/out; ${printStart} /tmp/err >&2; exit $code)`;
}

function truncateStream(text) {
  // In streaming mode, the decoder leaves out a character that the cut has split.
  return new TextDecoder().decode(Buffer.from(text).subarray(0, MAX_STREAM_BYTES), { stream: true });
}

/** Reads the sandbox's own output, after checking that the model ran `command` and nothing else. */
function readResult(response, command) {
  const commands = response.output
    .filter(({ type }) => type === 'shell_call')
    .flatMap(({ action }) => action.commands);
  if (commands.length !== 1 || commands[0] !== command) {
    throw new ServerError(
      'sandbox-failed',
      `response ${response.id} did not run exactly the expected command`,
    );
  }
  const shellOutput = response.output.find(({ type }) => type === 'shell_call_output');
  if (!shellOutput?.output.length)
    throw new ServerError('sandbox-failed', `response ${response.id} has no shell output`);

  const [{ stdout, stderr, outcome }] = shellOutput.output;
  const isTimedOut = outcome.type === 'timeout' || outcome.exit_code === TIMEOUT_EXIT_CODE;
  const isCutBySandbox = stdout.length + stderr.length >= (shellOutput.max_output_length ?? Infinity);
  return {
    stdout: truncateStream(stdout),
    stderr: truncateStream(stderr),
    exitCode: isTimedOut ? null : outcome.exit_code,
    isTimedOut,
    isTruncated:
      isCutBySandbox || [stdout, stderr].some((text) => Buffer.byteLength(text) > MAX_STREAM_BYTES),
  };
}

/** Uses the hosted shell, because `code_interpreter` lets the model rewrite the source. */
async function runCode({ language, source, stdin }, context) {
  const { openai, signal } = context;
  const { fileName, interpreter } = RUNTIMES[language];
  const container = await openai.containers.create(
    {
      name: 'nibfolio-run',
      network_policy: { type: 'disabled' },
      expires_after: { anchor: 'last_active_at', minutes: 5 },
    },
    { signal },
  );
  try {
    const [sourcePath, stdinPath] = await Promise.all([
      uploadFile(container.id, fileName, source, context),
      stdin === '' ? '/dev/null' : uploadFile(container.id, 'stdin.txt', stdin, context),
    ]);
    const command = buildCommand(interpreter, sourcePath, stdinPath);
    const response = await createResponse(
      {
        instructions: RUN_CODE_PROMPT,
        input: command,
        tools: [{ type: 'shell', environment: { type: 'container_reference', container_id: container.id } }],
        tool_choice: { type: 'shell' },
        max_tool_calls: 1,
      },
      context,
    );
    return readResult(response, command);
  } finally {
    // This has its own timeout, because `signal` may already be aborted.
    await openai.containers
      .delete(container.id, { timeout: DELETE_TIMEOUT_MS })
      .catch(({ status }) =>
        logger.warn(`container ${container.id} is left to expire: delete failed with status ${status}`),
      );
  }
}

module.exports = { MAX_STREAM_BYTES, runCode };
