import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { findFreeBounds } from '../findFreeBounds';
import { formatTime } from '../formatTime';
import { findClosestLanguage } from '../languages';
import { getAudioTimeSec } from '../timeAnchors';
import { splitIntoSegments } from '../transcript';
import { addLevelSample, buildWaveform, EMPTY_LEVEL_TRACK } from '../waveform';

const splitText = (text) => splitIntoSegments({ startSec: 60, endSec: 120, text });

describe('splitIntoSegments', () => {
  test('sentences of equal length share the time equally', () => {
    expect(splitText('The first sentence ends here. The other sentence ends there.')).toEqual([
      { startSec: 60, endSec: 90, text: 'The first sentence ends here.' },
      { startSec: 90, endSec: 120, text: 'The other sentence ends there.' },
    ]);
  });

  test.each(['word ', '動作電位'])('unpunctuated “%s” is split into short segments', (word) => {
    const lengths = splitText(word.repeat(200)).map(({ text }) => text.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(160);
  });

  test('no character other than white space is lost', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('a', ' ', '.', '。', '電', '😀', '\n'),
      size: 'large',
    });
    const removeSpaces = (text) => text.replace(/\s/g, '');

    assertProperty(
      fc.property(textArbitrary, (text) => {
        expect(
          removeSpaces(
            splitText(text)
              .map((segment) => segment.text)
              .join(''),
          ),
        ).toBe(removeSpaces(text));
      }),
    );
  });
});

test.each([
  ['before the recording', 999, null],
  ['before the pause', 5000, 4],
  ['during the pause', 30_000, 10],
  ['after the pause', 65_000, 15],
  ['after the recording', 71_000, null],
])('the audio time of ink written %s', (_, timestamp, expectedSec) => {
  const timeAnchors = [
    { startedAt: 1000, startSec: 0 },
    { startedAt: 60_000, startSec: 10 },
  ];

  expect(getAudioTimeSec({ timeAnchors, durationSec: 20 }, timestamp)).toBe(expectedSec);
});

test('the waveform of 90 minutes shows a break in the middle', () => {
  let track = EMPTY_LEVEL_TRACK;
  for (let timeSec = 0; timeSec < 5400; timeSec += 0.1)
    track = addLevelSample(track, timeSec, Math.abs(timeSec - 2700) < 270 ? 0 : 80);

  expect(buildWaveform(track, 5400)).toEqual([...Array(18).fill(80), 0, 0, 0, 0, ...Array(18).fill(80)]);
});

test('a card that does not fit below the ink goes to the top of the page', () => {
  const bounds = findFreeBounds({ x: 50, y: 400, w: 300, h: 130 }, [{ x: 0, y: 300, w: 595, h: 500 }], {
    x: 0,
    y: 0,
    w: 595,
    h: 842,
  });

  expect(bounds).toEqual({ x: 50, y: 16, w: 300, h: 130 });
});

test.each([
  [7.9, '0:07'],
  [2892, '48:12'],
  [5400, '1:30:00'],
])('%d s is written as %s', (timeSec, expectedText) => {
  expect(formatTime(timeSec)).toBe(expectedText);
});

test.each([
  ['en-US', 'en-US'],
  ['de-AT', 'de-DE'],
  ['zh-Hant-TW', 'zh-TW'],
  ['zh-Hant-HK', 'zh-TW'],
  ['nb-NO', 'no-NO'],
  ['fil-PH', 'tl-PH'],
  ['zu-ZA', 'en-GB'],
])('the locale %s records in %s by default', (locale, expectedLanguage) => {
  expect(findClosestLanguage(locale)).toBe(expectedLanguage);
});
