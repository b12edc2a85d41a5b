import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { createSearchIndex } from '../createSearchIndex';
import { createPdfPageDocument } from '../documents';
import { listHits } from '../listHits';
import { buildShard } from '../shards';

/** Searches notebooks that each hold one list of `textLists`, and are identified by its index. */
async function findMatches(query, ...textLists) {
  const index = createSearchIndex();
  for (const [id, texts] of textLists.entries()) {
    const documents = texts.map((text) => ({ text, target: {} }));
    index.setShard(id, 'items', await buildShard(documents, jest.fn()));
  }
  return index.findMatches(
    query,
    textLists.map((_, id) => ({ id })),
  );
}

/** Resolves to the snippets of `query` among `texts`, with each match in square brackets. */
async function findSnippets(query, texts) {
  const { groups } = await findMatches(query, texts);
  return groups
    .flatMap((group) => listHits(group, 10))
    .map(({ parts }) => parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''));
}

test.each([
  ['letter case', 'ENTROPY', '[Entropy] rises'],
  ['an accent in the text', 'economie', 'L’[économie] va'],
  ['an accent in the query', 'café', 'a [cafe]'],
  ['a decomposed accent', 'été', 'un [e\u0301te\u0301] chaud'],
  ['a sharp s', 'strasse', 'die [Straße]'],
  ['a stroked letter', 'lodz', '[Łódź]'],
  ['a ligature', 'efficient', 'an [eﬃcient] engine'],
  ['a soft hyphen', 'entropy', '[en\u00adtropy]'],
  ['a part after an acronym', 'response', 'parseHTTP[Response]()'],
  ['a prefix', 'thermo', 'in [thermodynamics]'],
  ['the first letter of the last word', 'second l', 'the [second law]'],
  ['words in another order', 'engine heat', '[heat] drives an [engine]'],
  ['a typographic apostrophe', "can't", 'they [can]’[t] tell'],
  ['a wrong letter', 'entropi', '[entropy]'],
  ['a missing letter', 'entrpy', '[entropy]'],
  ['an extra letter', 'entroppy', '[entropy]'],
  ['swapped letters', 'etnropy', '[entropy]'],
  ['a typo in one of two words', 'total entrpy', '[total entropy]'],
  ['a LaTeX command', '\\frac', '\\[frac]{a}{b}'],
  ['a power', 'x^2', '[x]^[2] + xy^20'],
  ['part of a camel-case name', 'search', 'binary[Search](list)'],
  ['part of a snake-case name', 'count', 'row_[count] = 0'],
  ['a symbol', '∫', '[∫] f dx'],
  ['a Chinese word inside a sentence', '热力学', '我在学习[热力学]第二定律'],
  ['one Chinese character', '熵', '总[熵]增加'],
  ['the last Chinese character', '加', '总熵增[加]'],
  ['Latin next to Chinese', 'python', '用[Python]写'],
  ['a Japanese word', '勉強', '毎日[勉強]します'],
  ['katakana typed as hiragana', 'えんとろぴー', '系の[エントロピー]は'],
  ['half-width katakana', 'データ', '[ﾃﾞｰﾀ]構造'],
  ['a Korean word before its particle', '학교', '[학교]에서'],
  ['Arabic with vowel marks', 'كتاب', 'هذا [كِتَابٌ]'],
  ['Arabic with an attached article', 'حرارة', 'الضغط [والحرارة]'],
  ['an Arabic article in the query alone', 'الطاقة', '[طاقة] حركية'],
  ['an Arabic hamza', 'احمد', '[أحمد]'],
  ['Arabic digits', '2027', 'عام [٢٠٢٧]'],
])('matches %s', async (_, query, expectedSnippet) => {
  const text = expectedSnippet.replace(/[[\]]/g, '');

  expect(await findSnippets(query, [text, 'unrelated'])).toEqual([expectedSnippet]);
});

test.each([
  ['only one of two words', 'heat pump', 'heat engine'],
  ['two typos', 'antropi', 'entropy'],
  ['a typo in a short word', 'cat', 'car'],
  ['another number', '2027', '2026'],
  ['the same Chinese characters in another order', '学力', '力学'],
  ['punctuation alone', '.*(', 'a.*(b'],
  ['the name of an Object property', 'constructor __proto__', 'plain text'],
])('does not match %s', async (_, query, text) => {
  expect(await findSnippets(query, [text])).toEqual([]);
});

test('a query that matches as typed is not corrected', async () => {
  expect(await findSnippets('heat', ['head', 'heat'])).toEqual(['[heat]']);
});

test('a whole word ranks before a prefix', async () => {
  expect(await findSnippets('plan', ['planet', 'plan'])).toEqual(['[plan]', '[planet]']);
});

test('a phrase ranks before scattered words', async () => {
  const [firstSnippet] = await findSnippets('second law', ['a law, second to none', 'the second law']);

  expect(firstSnippet).toBe('the [second law]');
});

test('notebooks rank by whole words, then by their number of matches', async () => {
  const { groups } = await findMatches('plan', ['planet', 'plank', 'plant'], ['plan'], ['plan', 'a plan']);

  expect(groups.map(({ notebook }) => notebook.id)).toEqual([2, 1, 0]);
});

test('the snippet of a long text shows where the words are together', async () => {
  const filler = 'lorem ipsum '.repeat(40);

  const [snippet] = await findSnippets('heat engine', [`heat ${filler}a heat\nengine ${filler}`]);

  expect(snippet).toMatch(/^…(lorem|ipsum).{0,28} a \[heat engine\] lorem.*…$/);
});

test('every snippet of arbitrary text has a match and no broken character', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' });
  return assertProperty(
    fc.asyncProperty(textArbitrary, textArbitrary, async (before, after) => {
      const [snippet] = await findSnippets('needle', [`${before} needle ${after}`]);

      expect(snippet).toContain('[needle]');
      expect(snippet.isWellFormed()).toBe(true);
    }),
  );
});

test('a Japanese word that wraps on a PDF page is found', async () => {
  const { text } = createPdfPageDocument({ name: 'Book' }, { pageLabel: '1', text: 'これは機械学\n習の本' });

  expect(await findSnippets('機械学習', [text])).toEqual(['これは[機械学習]の本']);
});
