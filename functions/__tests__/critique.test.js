import { buildPayloads } from '../../test/builders/cloudPayloads';
import { createInProcessUser } from '../../test/drivers/serverDriver';
import { isQuestion } from '../contract/replies';
import { hasLeadingStatement } from '../openai/hasLeadingStatement';

async function requestNotes(fault) {
  const user = await createInProcessUser('pro');
  return (await user.callFeature('critique', { standIn: { fault } })).reply.notes;
}

test('anchors are in the coordinates of the surface, which may be negative', async () => {
  const [note] = await requestNotes();

  expect(note).toEqual({
    anchor: { parentId: 'page-1', x: -204, y: -260 },
    text: expect.stringMatching(/\?$/),
  });
});

test.each([
  ['strokes', 'bad-reply'],
  ['bodyText', 'bad-reply'],
  ['statement', 'bad-reply'],
  ['noValidAnchor', 'bad-reply'],
  ['incomplete', 'bad-reply'],
  ['refusal', 'model-refused'],
  ['noNotes', 'no-result'],
])('a reply with fault %s is rejected with %s and charges nothing', async (fault, code) => {
  const user = await createInProcessUser('pro');

  await expect(user.callFeature('critique', { standIn: { fault } })).rejects.toMatchObject({ code });
  expect(await user.getUsedCredits()).toBe(0);
});

test('keeps 10 of 11 notes', async () => {
  expect(await requestNotes('elevenNotes')).toHaveLength(10);
});

test.each(['longNote', 'leadingStatement', 'unknownAnchor', 'outOfBoundsAnchor'])(
  'drops only the note with fault %s',
  async (fault) => {
    const [, ...expectedNotes] = await requestNotes();

    expect(await requestNotes(fault)).toEqual(expectedNotes);
  },
);

test('the model receives the earlier questions', async () => {
  const user = await createInProcessUser('pro');
  const [{ text: question }] = await requestNotes();
  const payload = buildPayloads().critique;
  payload.surfaces[0].earlierQuestions = [{ question, reply: 'The chain rule.' }];

  const { reply } = await user.callFeature('critique', { payload });

  expect(reply.notes.map(({ text }) => text)).not.toContain(question);
});

test('drops a note that repeats an earlier question', async () => {
  const user = await createInProcessUser('pro');
  const [{ text: question }, ...expectedNotes] = await requestNotes('repeatedNote');
  const payload = buildPayloads().critique;
  payload.surfaces[0].earlierQuestions = [{ question, status: 'dismissed' }];

  const { reply } = await user.callFeature('critique', { payload, standIn: { fault: 'repeatedNote' } });

  expect(reply.notes).toEqual(expectedNotes);
});

test('an empty scope is refused', async () => {
  const user = await createInProcessUser('pro');

  await expect(
    user.callFeature('critique', { payload: { scope: 'frames', surfaces: [] } }),
  ).rejects.toMatchObject({ code: 'invalid-request' });
});

test.each([
  'Why here?',
  'Pourquoi ici ?',
  '¿Por qué aquí?',
  'Who asks “why?”',
  '为什么在这里？',
  'なぜここですか。',
  'لماذا هنا؟\u200f',
  'Γιατί εδώ;',
  'Ինչո՞ւ այստեղ։',
  'ለምን እዚህ፧',
])('%s is a question', (text) => expect(isQuestion(text)).toBe(true));

test.each(['Move it.', 'Why? Move it down.', 'let x = 1;', 'Set α = 1;', '把它移到下面。', '?', ''])(
  '"%s" is not a question',
  (text) => expect(isQuestion(text)).toBe(false),
);

test.each([
  ['Move it down. Why is it here?', true],
  ['Muy bien. ¿Por qué aquí?', true],
  ['把它移到下面。为什么在这里？', true],
  ['What follows “Saved! Well done” on this screen?', false],
  ['Does Dr. Lee’s rule hold at 0.5, e.g. Case B in Fig. 3?', false],
  ['Why is 5! larger than 100?', false],
  ['なぜここですか。', false],
])('hasLeadingStatement of "%s" is %s', (text, expected) => expect(hasLeadingStatement(text)).toBe(expected));
