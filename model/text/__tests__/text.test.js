import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { createTestRenderer } from '../../../test/pixels';
import { toViewBounds } from '../../geometry/viewport';
import { fitStickyFontSize, measureStickyHeight } from '../../items/sticky';
import { getTextBoxCommand } from '../../items/textBox';
import { createPage } from '../../records/surfaceTypes';
import { getTypingViewport } from '../getTypingViewport';
import { splitDraft } from '../textLayout';
import { countCharacters, splitText } from '../textLength';

test('splitting keeps every character, in parts within the limit', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (text) => {
      const parts = splitText(text, 10);
      return (
        parts.join('') === text && parts.every((part) => part.isWellFormed() && countCharacters(part) <= 10)
      );
    }),
  );
});

test('splitting prefers the end of a word', () => {
  expect(splitText('seventy seven', 10)).toEqual(['seventy ', 'seven']);
});

test('the text of a sticky fits at any size', async () => {
  const { measureText } = await createTestRenderer();
  const side = fc.integer({ min: 16, max: 400 });
  const texts = fc.constantFrom('word '.repeat(100), 'W'.repeat(500), 'a\n'.repeat(250));

  assertProperty(
    fc.property(texts, side, side, (text, w, h) => {
      const sticky = { text, bounds: { x: 0, y: 0, w, h } };
      return measureStickyHeight(sticky, fitStickyFontSize(sticky, measureText), measureText) <= h;
    }),
    20,
  );
});

test('text that grows past the bottom of a page moves up onto it', async () => {
  const { measureText } = await createTestRenderer();
  const surface = createPage({});
  const draft = { type: 'textBox', text: 'a\nb\nc', fontSize: 20, bounds: { x: 0, y: 820, w: 200, h: 20 } };

  const [{ bounds }] = splitDraft(draft, { surface, measureText });

  expect(bounds).toMatchObject({ y: surface.height - 81, h: 81 });
});

test('text that is taller than its page gets a font small enough to show it all', async () => {
  const { measureText } = await createTestRenderer();
  const surface = createPage({});
  const draft = {
    type: 'textBox',
    text: 'a\n'.repeat(60),
    fontSize: 20,
    bounds: { x: 0, y: 0, w: 200, h: 20 },
  };

  const [textBox] = splitDraft(draft, { surface, measureText });

  expect(measureText(getTextBoxCommand(textBox)).height).toBeLessThanOrEqual(surface.height);
});

test.each([
  ['sticky', 45],
  ['textBox', 70],
])('the parts of a long %s lie below each other on their page', async (type, sentenceCount) => {
  const { measureText } = await createTestRenderer();
  const surface = createPage({});
  const text = 'Entropy never falls in a closed system. '.repeat(sentenceCount);
  const draft = { type, text, fontSize: 17, bounds: { x: 100, y: 350, w: 320, h: 148 } };

  const parts = splitDraft(draft, { surface, measureText });

  const edges = [0, ...parts.flatMap(({ bounds }) => [bounds.y, bounds.y + bounds.h]), surface.height].map(
    Math.round,
  );
  expect(parts.length).toBeGreaterThan(1);
  expect(edges).toEqual([...edges].sort((first, second) => first - second));
});

test('typing brings small text from under the keyboard into view at a legible size', () => {
  const bounds = { x: 40, y: 800, w: 200, h: 30 };

  const viewport = getTypingViewport(
    { x: 0, y: 0, scale: 0.5 },
    { bounds, fontSize: 14 },
    { x: 0, y: 0, w: 370, h: 250 },
  );

  expect(toViewBounds(viewport, bounds)).toEqual({ x: 20, y: 220, w: 200, h: 30 });
});
