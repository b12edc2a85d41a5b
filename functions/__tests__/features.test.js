import { STAND_IN_URL } from '../../dev/backendAddresses';
import { buildAdtsAudio, buildPayloads, buildWavAudio } from '../../test/builders/cloudPayloads';
import { createInProcessUser } from '../../test/drivers/serverDriver';
import { createId } from '../../utils/createId';
import { MAX_STREAM_BYTES } from '../openai/runCode';
import { numberCitations } from '../openai/searchWeb';

async function callAsPro(feature, payloadFields, standIn) {
  const user = await createInProcessUser('pro');
  return user.callFeature(feature, { payload: { ...buildPayloads()[feature], ...payloadFields }, standIn });
}

const getReply = async (...callArguments) => (await callAsPro(...callArguments)).reply;

describe('ask', () => {
  test('gives the model the page labels and numbers', async () => {
    expect((await getReply('ask')).answer).toContain('[p. xii](page:14)');
  });

  test('gives the model the earlier turns', async () => {
    const { answer } = await getReply('ask', { history: [{ question: 'Why?', answer: 'Because.' }] });

    expect(answer).toContain('second derivative');
  });
});

describe('search', () => {
  function buildCitation(url, startIndex, endIndex) {
    return { type: 'url_citation', title: 'Title', url, start_index: startIndex, end_index: endIndex };
  }

  test("replaces OpenAI's inline links with numbers that match the sources", async () => {
    const { answer, sources } = await getReply('search');

    expect(sources).toMatchObject([
      { number: 1, domain: 'example.org' },
      { number: 2, domain: 'maths.example.com' },
    ]);
    expect(answer).toContain(`does not exist. [[1]](<${sources[0].url}>)\n`);
  });

  test('returns an empty list for an answer without sources', async () => {
    expect((await getReply('search', {}, { fault: 'noSources' })).sources).toEqual([]);
  });

  test('gives a source that is cited twice one number, and keeps the cited prose', () => {
    const url = 'https://example.org/';
    const annotations = [buildCitation(url, 0, 4), buildCitation(url, 5, 9)];

    expect(numberCitations([{ text: 'One. Two.', annotations }]).answer).toBe(
      `One.[[1]](<${url}>) Two.[[1]](<${url}>)`,
    );
  });

  test.each(['mailto:someone@example.org', 'not a URL'])('drops the source %s', (url) => {
    expect(numberCitations([{ text: 'One.', annotations: [buildCitation(url, 0, 4)] }])).toEqual({
      answer: 'One.',
      sources: [],
    });
  });
});

test('latexFromInk fails when the image has no mathematics', async () => {
  await expect(getReply('latexFromInk', {}, { fault: 'noMath' })).rejects.toMatchObject({
    code: 'no-result',
  });
});

test('explainStudy rejects a reply that leaves out a row', async () => {
  await expect(getReply('explainStudy', {}, { fault: 'missingRow' })).rejects.toMatchObject({
    code: 'bad-reply',
  });
});

describe('runCode', () => {
  const readContainerFiles = async () => (await fetch(`${STAND_IN_URL}/openai/container-files`)).json();

  test("returns the sandbox's output, not the model's message", async () => {
    expect(await getReply('runCode', { source: 'print("héllo")', stdin: '' })).toEqual({
      stdout: expect.stringMatching(/\nhéllo\n$/),
      stderr: '',
      exitCode: 0,
      isTimedOut: false,
      isTruncated: false,
    });
  });

  test('a program that fails is a result', async () => {
    expect(await getReply('runCode', { source: 'raise ValueError()' })).toMatchObject({
      stderr: expect.stringContaining('ValueError'),
      exitCode: 1,
    });
  });

  test('a program that loops is a result', async () => {
    expect(await getReply('runCode', { language: 'javascript', source: 'while (true) {}' })).toMatchObject({
      exitCode: null,
      isTimedOut: true,
    });
  });

  test('long output is cut and marked', async () => {
    const { stdout, isTruncated } = await getReply('runCode', {}, { fault: 'longOutput' });

    expect([stdout.length, isTruncated]).toEqual([MAX_STREAM_BYTES, true]);
  });

  test.each(['alteredCommand', 'noShellOutput'])('fault %s is an uncharged error', async (fault) => {
    const user = await createInProcessUser('pro');

    await expect(user.callFeature('runCode', { standIn: { fault } })).rejects.toMatchObject({
      code: 'sandbox-failed',
    });
    expect(await user.getUsedCredits()).toBe(0);
  });

  test.each([
    ['a result', { fault: 'slow' }],
    ['a timeout', { fault: 'stall', deadlineMs: 4000 }],
  ])('the source is uploaded unchanged, and its container is deleted after %s', async (_, standIn) => {
    const source = `\tprint('“${createId()}”')  \r\n`;
    const uploadedFiles = new Set();
    let isSettled = false;

    const settled = Promise.allSettled([getReply('runCode', { source }, standIn)]).then(
      () => (isSettled = true),
    );
    while (!isSettled && !uploadedFiles.has(source))
      (await readContainerFiles()).forEach((text) => uploadedFiles.add(text));
    await settled;

    expect(uploadedFiles).toContain(source);
    expect(await readContainerFiles()).not.toContain(source);
  });
});

describe('transcribe', () => {
  const transcribeAudio = (audio) => callAsPro('transcribe', { audioBase64: audio.toString('base64') });

  test.each([
    [1, 1],
    [60, 1],
    [61, 2],
  ])('%i seconds of ADTS audio cost %i', async (durationSec, expectedCost) => {
    expect((await transcribeAudio(buildAdtsAudio(durationSec))).entitlement.cloudUsed).toBe(expectedCost);
  });

  test('accepts ADTS audio that is cut inside a frame', async () => {
    const { reply } = await transcribeAudio(buildAdtsAudio(6.4).subarray(0, -2));

    expect(reply.durationSec).toBeCloseTo(6.336);
  });

  test("measures the samples, not the byte rate in a WAV file's header", async () => {
    const audio = buildWavAudio(Buffer.alloc(2 * 16_000 * 65));
    audio.writeUInt32LE(32_000_000, 28);

    expect((await transcribeAudio(audio)).reply.durationSec).toBeCloseTo(65);
  });

  test('refuses bytes that are not audio', async () => {
    await expect(transcribeAudio(Buffer.from('not audio'))).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });
});
