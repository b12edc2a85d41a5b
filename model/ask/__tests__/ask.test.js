import { parsePayload } from '../../../functions/contract/payloads';
import { findAdjacentBounds } from '../../geometry/findAdjacentBounds';
import { buildDeviceMessages } from '../buildDeviceMessages';
import { readRegionText } from '../regionText';
import { resolvePageRange } from '../resolvePageRange';

describe('readRegionText', () => {
  const buildTextBox = (text, y) => ({ type: 'textBox', text, bounds: { x: 10, y, w: 80, h: 20 } });

  test('joins texts in reading order', () => {
    const items = [buildTextBox('Second', 50), buildTextBox('First', 10)];

    expect(readRegionText({ items, polygon: null }).text).toBe('First\n\nSecond');
  });

  test('gives a sendable text for the transcript of a 4-hour recording', () => {
    const transcript = 'spoken '.repeat(4 * 60 * 160);
    const recording = { type: 'recording', title: 'Lecture', transcript, bounds: { x: 0, y: 0, w: 9, h: 9 } };

    const { text } = readRegionText({ items: [recording], polygon: null });

    expect(parsePayload('ask', { question: 'Why?', text }).failure).toBeUndefined();
  });

  test('omits an item whose corners are inside a concave lasso but whose middle is not', () => {
    const item = buildTextBox('Private', 10);
    const polygon = [
      [0, 0],
      [40, 0],
      [50, 60],
      [60, 0],
      [100, 0],
      [100, 100],
      [0, 100],
    ].map(([x, y]) => ({ x, y }));

    expect(readRegionText({ items: [item], polygon })).toEqual({ text: '', unreadItems: [item] });
  });
});

describe('resolvePageRange', () => {
  const pageLabels = ['i', 'ii', '1', '2', '3', '1', '2', '3'];

  test.each([
    ['ii', '2', 1, { firstPage: 2, lastPage: 4 }],
    [' II ', 'p. 2', 1, { firstPage: 2, lastPage: 4 }],
    ['2', '', 1, { firstPage: 4, lastPage: 4 }],
    ['2', 'i', 1, { firstPage: 1, lastPage: 4 }],
    ['1', '3', 7, { firstPage: 6, lastPage: 8 }],
    ['', '2', 1, { invalidField: 'from' }],
    ['1', '9', 1, { invalidField: 'to' }],
  ])('resolves %j to %j from page %d', (fromInput, toInput, currentPage, expected) => {
    expect(resolvePageRange({ pageLabels, currentPage }, fromInput, toInput)).toEqual(expected);
  });
});

describe('buildDeviceMessages', () => {
  const request = { question: 'Why?', history: [], text: 'Notes', pages: [] };

  test('drops the oldest turns that do not fit', () => {
    const history = ['First?', 'Second?'].map((question) => ({ question, answer: 'a'.repeat(6000) }));

    const messages = buildDeviceMessages({ ...request, history });

    expect(messages.filter(({ role }) => role === 'user').map(({ content }) => content)).toEqual([
      'Material:\nNotes\n\nQuestion: Second?',
      'Why?',
    ]);
  });

  test.each([
    ['Latin', 'word '.repeat(2400)],
    ['Chinese', '熵'.repeat(3200)],
  ])('refuses %s material that does not fit instead of cutting it', (script, text) => {
    expect(() => buildDeviceMessages({ ...request, text })).toThrow(
      expect.objectContaining({ code: 'assistant-input-too-long' }),
    );
  });

  test('refuses pages on which no text was recognized', () => {
    const pages = [{ pageNumber: 1, label: '1', text: '' }];

    expect(() => buildDeviceMessages({ ...request, text: '', pages })).toThrow(
      expect.objectContaining({ code: 'assistant-no-text' }),
    );
  });
});

describe('findAdjacentBounds', () => {
  const size = { w: 100, h: 40 };
  const container = { x: 0, y: 0, w: 400, h: 400 };

  test.each([
    ['right of the target', 20, () => false, { x: 136, y: 100 }],
    ['below a target at the right edge', 280, () => false, { x: 280, y: 156 }],
    ['below the target when its right is occupied', 20, ({ x }) => x > 100, { x: 20, y: 156 }],
  ])('returns bounds %s', (description, x, isOccupied, expected) => {
    const target = { x, y: 100, ...size };

    expect(findAdjacentBounds(size, { target, container, isOccupied })).toMatchObject(expected);
  });
});
