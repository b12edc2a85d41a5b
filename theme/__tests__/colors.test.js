import { COLORS_BY_SCHEME } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceInset',
  'editorBackground',
  'pageBackground',
];
const TEXT_COLORS = ['text', 'secondaryText', 'accentText', 'linkText', 'mentorText', 'danger', 'success'];
const CAPSULE_TEXT_COLORS = ['capsuleText', 'capsuleIcon', 'capsuleAccent', 'capsuleLink', 'capsuleDanger'];

/** Each pair is `[foreground, background]`. */
const PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...CAPSULE_TEXT_COLORS.map((color) => [color, 'capsule']),
  ...['accentFill', 'linkFill', 'mentor'].map((fill) => ['onAccent', fill]),
  ['text', 'control'],
];

/** Returns the WCAG relative luminance of the color `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(COLORS_BY_SCHEME))(
  '%s text has enough contrast on its backgrounds',
  (scheme, colors) => {
    const failingPairs = PAIRS.filter(
      (pair) => getContrast(pair.map((key) => colors[key])) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
