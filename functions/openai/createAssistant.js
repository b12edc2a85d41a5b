const { APIError } = require('openai');

const { answerQuestion } = require('./answerQuestion');
const { convertInkToLatex } = require('./convertInkToLatex');
const { critiqueWork } = require('./critiqueWork');
const { explainStudy } = require('./explainStudy');
const { remuxAudio } = require('./remuxAudio');
const { runCode } = require('./runCode');
const { searchWeb } = require('./searchWeb');
const { transcribeAudio } = require('./transcribeAudio');
const { ServerError } = require('../ServerError');

/** Each task is `(payload, {openai, modelNames, signal}) => reply`. */
const TASKS_BY_FEATURE = {
  ask: answerQuestion,
  search: searchWeb,
  latexFromInk: convertInkToLatex,
  critique: critiqueWork,
  explainStudy,
  runCode,
  transcribe: transcribeAudio,
};

/** OpenAI's messages can quote the request, so only the status and code are kept. */
function toServerError({ status, code }) {
  const message = `the OpenAI request failed with status ${status}, code ${code}`;
  if (code === 'context_length_exceeded') return new ServerError('too-large', message);
  return new ServerError(status === 429 ? 'provider-busy' : 'provider-error', message);
}

/** Returns one `(payload, {timeoutMs}) => reply` function per cloud feature, and `measureAudio`. */
function createAssistant({ openai, modelNames }) {
  const client = openai.withOptions({ maxRetries: 0, logLevel: 'off' });

  async function runTask(task, payload, { timeoutMs }) {
    // The client's own `timeout` does not cover the response body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await task(payload, { openai: client, modelNames, signal });
    } catch (error) {
      if (signal.aborted)
        throw new ServerError('request-timeout', `OpenAI did not answer within ${timeoutMs} ms`);
      throw error instanceof APIError ? toServerError(error) : error;
    }
  }

  const features = Object.entries(TASKS_BY_FEATURE).map(([feature, task]) => [
    feature,
    (payload, options) => runTask(task, payload, options),
  ]);
  return {
    ...Object.fromEntries(features),
    /** Resolves to the duration, in seconds, of the audio that `transcribe` would send. */
    measureAudio: async ({ audioBase64 }) => (await remuxAudio(audioBase64)).durationSec,
  };
}

module.exports = { createAssistant };
