import { fireEvent, screen } from '@testing-library/react-native';

import { getItemCommands } from '../../../model/items/items';
import { renderNewNotebook } from '../../../test/drivers/editorDriver';
import {
  advanceTime,
  pressAndSettle,
  pressButton,
  SETTLE_DURATION_MS,
} from '../../../test/drivers/renderApp';

const mockOnMathJaxLoad = jest.fn();
jest.mock('../../../model/math/latex/mathJax', () => {
  mockOnMathJaxLoad();
  return jest.requireActual('../../../model/math/latex/mathJax');
});

const getSourceField = () => screen.getByLabelText('LaTeX');

async function typeSource(latex) {
  fireEvent.changeText(getSourceField(), latex);
  await advanceTime(SETTLE_DURATION_MS);
}

async function openFormulaEditor() {
  const notebook = await renderNewNotebook('canvas');
  await pressButton('Insert');
  fireEvent.press(screen.getByText('Formula'));
  await advanceTime(SETTLE_DURATION_MS);
  return { ...notebook, getBlock: () => notebook.getItems('formulaBlock')[0] };
}

async function addFormula(latex) {
  const notebook = await openFormulaEditor();
  await typeSource(latex);
  await pressAndSettle('Add to page');
  return notebook;
}

function listLeafCommands({ editor, getBlock }) {
  const flattenGroup = (command) => command.commands?.flatMap(flattenGroup) ?? command;
  return getItemCommands(getBlock(), editor.getDrawContext()).flatMap(flattenGroup);
}

// Modules load once per file, so this test comes first.
test('MathJax is not loaded until a formula is shown', async () => {
  await renderNewNotebook('canvas');

  expect(mockOnMathJaxLoad).not.toHaveBeenCalled();
});

test('the keys build a fraction part by part', async () => {
  await openFormulaEditor();

  for (const key of ['Fraction', 'pi', 'Next part', 'Square root']) await pressButton(key);

  expect(getSourceField()).toHaveDisplayValue('\\frac{\\pi }{\\sqrt{}}');
});

test('a key wraps the selected text', async () => {
  await openFormulaEditor();
  await typeSource('x+1');
  fireEvent(getSourceField(), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 1 } } });

  await pressButton('Square root');

  expect(getSourceField()).toHaveDisplayValue('\\sqrt{x}+1');
});

test('closing the editor asks before it discards typed text', async () => {
  await openFormulaEditor();
  await typeSource('x^2');

  await pressButton('Close');
  await pressAndSettle('Keep editing');

  expect(getSourceField()).toHaveDisplayValue('x^2');
});

test('a source over the length limit cannot be added', async () => {
  await openFormulaEditor();

  await typeSource('x'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Add to page' })).toBeDisabled();
});

test('a valid formula is drawn with paths only', async () => {
  const notebook = await addFormula('\\frac{x}{2}');

  expect(listLeafCommands(notebook).map(({ kind }) => kind)).toEqual(Array(4).fill('path'));
});

test('an invalid formula is drawn as its raw text with an error marker', async () => {
  const notebook = await addFormula('\\frac{x}{');

  expect(listLeafCommands(notebook).flatMap(({ text }) => text ?? [])).toEqual([
    '!',
    'Check this formula',
    '\\frac{x}{',
  ]);
});

test('opening the study keeps it in studyResult', async () => {
  const { getBlock } = await addFormula('x^2-4');

  await pressButton('Study');

  expect(getBlock().studyResult.roots).toEqual([-2, 2]);
});

test('keeping the study is not an undo step', async () => {
  const { getBlock } = await addFormula('x^2-4');
  await pressButton('Study');
  await pressAndSettle('Close');

  await pressButton('Undo');

  expect(getBlock()).toBeUndefined();
});

test('changing the source clears studyResult', async () => {
  const { getBlock } = await addFormula('x^2-4');
  await pressButton('Study');
  await pressAndSettle('Close');

  await pressButton('Edit');
  await typeSource('x^2-9');
  await pressAndSettle('Save');

  expect(getBlock()).toMatchObject({ latex: 'x^2-9', studyResult: null });
});

test('showing the graph on the page draws its curve in the block', async () => {
  const notebook = await addFormula('x^2-4');
  await pressButton('Graph');

  await pressButton('Show on the page', 'switch');

  expect(listLeafCommands(notebook)).toContainEqual(
    expect.objectContaining({ stroke: notebook.editor.getDrawContext().colors.accent }),
  );
});

test('a function too complex to study still has a graph', async () => {
  await addFormula('\\tan(\\tan x)');

  await pressButton('Graph');

  expect(screen.getByLabelText('Graph for x from −4 to 4')).toBeOnTheScreen();
});
