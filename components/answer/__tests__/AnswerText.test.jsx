import { render, screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '../../../theme/typography';
import { DisplayMath } from '../AnswerBlocks';
import { AnswerText } from '../AnswerText';

function renderAnswer(markdown) {
  render(<AnswerText markdown={markdown} />);
}

function listFormulas() {
  return screen
    .queryAllByRole('img')
    .map((formula) => formula.props['aria-label'] ?? formula.props.accessibilityLabel);
}

test.each([
  ['At $x_1 * x_2 * x_3$ it turns.', ['x_1 * x_2 * x_3']],
  ['At \\( x^2 \\) and **$y$**.', ['x^2', 'y']],
  ['So $$x^2$$, and $y$.', ['x^2', 'y']],
  ['$$x^2$$.\n\nThen $y$.', ['x^2', 'y']],
  ['So:\n$$\nx^2\n- 3x\n=\n0\n$$\nDone.', ['x^2\n- 3x\n=\n0']],
  ['1. Solve\n   \\[\n   x^2\n   \\]\n2. Check', ['x^2']],
  ['It costs $5 or $10, and \\$3 more.', []],
  ['From $5-$10.', []],
  ['Type `$x$` here.', []],
  ['| f | g |\n|---|---|\n| $\\ln|x|$ | $1/x$ |', ['\\ln\\vert{}x\\vert{}', '1/x']],
  ['| Price ($) | Cost ($) |\n|---|---|\n|$5|$12|', []],
  ['An unclosed $$ delimiter.', []],
])('finds the formulas in %j', (markdown, expectedFormulas) => {
  renderAnswer(markdown);

  expect(listFormulas()).toEqual(expectedFormulas);
});

test('gives inline math that is wider than a phone its own scrolling line', () => {
  renderAnswer(`So $${'x + '.repeat(20)}1$ holds.`);

  expect(screen.UNSAFE_getAllByType(DisplayMath)).toHaveLength(1);
});

test('shows invalid LaTeX as raw text', () => {
  renderAnswer('See $\\sqr{x}$.');

  expect(screen.getByText('\\sqr{x}')).toBeOnTheScreen();
});

test.each([
  '![A chart](https://example.com/a.png)',
  '[![A chart](https://example.com/a.png)](https://example.org)',
  '![A chart][1]\n\n[1]: //example.com/a.png',
  '| Figure |\n|-|\n| ![A chart](https://example.com/a.png) |',
])('shows only the description of the image in %j', (markdown) => {
  renderAnswer(markdown);

  expect(screen.getByText('A chart')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType('Image')).toEqual([]);
});

test('shows HTML as text', () => {
  renderAnswer('<img src="https://example.com/a.png">');

  expect(screen.getByText('<img src="https://example.com/a.png">')).toBeOnTheScreen();
});

test('numbers a list from its first number, also inside a bullet list', () => {
  renderAnswer('- Steps\n\n  3. Factorise\n  4. Solve');

  expect(screen.getAllByText(/^\d\.$/).map((marker) => marker.props.children)).toEqual(['3.', '4.']);
});

test.each([
  ['*word*', FONT_FAMILIES.italic],
  ['***word***', FONT_FAMILIES.boldItalic],
  ['**a *word***', FONT_FAMILIES.boldItalic],
])('sets %j in %s', (markdown, expectedFamily) => {
  renderAnswer(`See ${markdown}.`);

  expect(screen.getByText('word')).toHaveStyle({ fontFamily: expectedFamily });
});
