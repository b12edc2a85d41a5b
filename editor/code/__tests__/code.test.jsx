import { fireEvent, screen } from '@testing-library/react-native';

import { STALE_NOTICE, TRUNCATION_NOTICE } from '../../../model/code/codeRuns';
import { MAX_CODE_LENGTH } from '../../../model/items/codeBlock';
import { failNextCall, getModelMock, signInAs } from '../../../test/drivers/cloudDriver';
import { renderNewNotebook } from '../../../test/drivers/editorDriver';
import {
  advanceTime,
  pressAndSettle,
  pressButton,
  SETTLE_DURATION_MS,
} from '../../../test/drivers/renderApp';

const mockOnPrismLoad = jest.fn();
jest.mock('prismjs/components/prism-core', () => {
  mockOnPrismLoad();
  return jest.requireActual('prismjs/components/prism-core');
});

const EMPTY_REPLY = { stdout: '', stderr: '', exitCode: 0, isTimedOut: false, isTruncated: false };

async function typeText(text, label = 'Code') {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
}

async function openNewBlock() {
  await pressAndSettle('Insert');
  await pressAndSettle('Code');
}

async function writeCode(source, planId) {
  const app = await renderNewNotebook('canvas');
  if (planId) await signInAs(app, planId);
  await openNewBlock();
  await typeText(source);
  return { ...app, getBlocks: () => app.getItems('codeBlock') };
}

async function runCode() {
  await pressAndSettle('Run');
  await pressAndSettle('Send · 1 credit');
}

// Modules load once per file, so this test comes first.
test('Prism is not loaded until code is shown', async () => {
  await renderNewNotebook('canvas');

  expect(mockOnPrismLoad).not.toHaveBeenCalled();
});

describe('writing', () => {
  test('is saved while the sheet is open, without an account', async () => {
    const { getBlocks } = await writeCode('print(“hi”)');

    expect(getBlocks()).toMatchObject([{ language: 'python', source: 'print("hi")' }]);
  });

  test('is saved when the sheet closes right after a keystroke', async () => {
    const { getBlocks } = await writeCode('');

    fireEvent.changeText(screen.getByLabelText('Code'), 'x');
    await pressButton('Close');

    expect(getBlocks()).toMatchObject([{ source: 'x' }]);
  });

  test('is one undo step', async () => {
    const { getBlocks } = await writeCode('x');
    await typeText('x = 1');
    await pressAndSettle('Done');

    await pressButton('Undo');

    expect(getBlocks()).toEqual([]);
  });

  test('leaves no block if the source ends up blank', async () => {
    const { getBlocks } = await writeCode('x');
    await typeText(' ');

    await pressAndSettle('Done');

    expect(getBlocks()).toEqual([]);
  });

  test('has keys for brackets and indentation', async () => {
    await writeCode('f');

    for (const key of ['Round brackets', 'Move right', 'Colon', 'Indent']) await pressButton(key);

    expect(screen.getByLabelText('Code')).toHaveProp('value', '    f():');
  });

  test('starts in the language of the last block', async () => {
    await writeCode('x');
    await pressButton('JavaScript', 'tab');
    await pressAndSettle('Done');

    await openNewBlock();

    expect(screen.getByRole('tab', { name: 'JavaScript' })).toBeSelected();
  });

  test('grows an existing block from its corner', async () => {
    const { getBlocks } = await writeCode('x');
    await pressAndSettle('Done');
    const [{ bounds }] = getBlocks();

    await pressAndSettle('Edit');
    await typeText('x\ny\nz');

    expect(getBlocks()[0].bounds).toMatchObject({ x: bounds.x, y: bounds.y, w: bounds.w });
    expect(getBlocks()[0].bounds.h).toBeGreaterThan(bounds.h);
  });

  test('past the limit names the limit', async () => {
    await writeCode('x');

    await typeText('#'.repeat(MAX_CODE_LENGTH + 1));

    expect(screen.getByText('Use 50,000 characters or fewer.')).toBeOnTheScreen();
  });

  test('past the limit asks before closing', async () => {
    const { getBlocks } = await writeCode('x');
    await typeText('#'.repeat(MAX_CODE_LENGTH + 1));

    await pressAndSettle('Done');
    await pressAndSettle('Discard');

    expect(getBlocks()).toMatchObject([{ source: 'x' }]);
  });
});

describe('a run', () => {
  test('sends the source and input unchanged, and keeps the output with the block', async () => {
    const program = { language: 'python', source: '\tprint(input()) \n', stdin: ' 7\n' };
    const app = await writeCode(program.source, 'pro');
    await typeText(program.stdin, 'Input (optional)');

    await runCode();

    expect(getModelMock(app, 'runCode').mock.lastCall[0]).toEqual(program);
    expect(app.getBlocks()).toMatchObject([{ lastRun: { stdout: 'Sample output\n', exitCode: 0 } }]);
  });

  test('starts from the selected block', async () => {
    await writeCode('x', 'pro');
    await pressAndSettle('Done');

    await runCode();

    expect(screen.getByText('Sample output')).toBeOnTheScreen();
  });

  test.each([
    [{ stderr: 'NameError', exitCode: 1 }, /Failed · exit code 1.*NameError/],
    [{ exitCode: null, isTimedOut: true }, /Stopped at the time limit/],
    [{ stdout: 'a', isTruncated: true }, new RegExp(TRUNCATION_NOTICE)],
    [{}, /The program printed nothing/],
  ])('with the result %j shows %s', async (fields, expectedText) => {
    getModelMock(await writeCode('x', 'pro'), 'runCode').mockResolvedValueOnce({ ...EMPTY_REPLY, ...fields });

    await runCode();

    expect(screen.getByTestId('run-output')).toHaveTextContent(expectedText);
  });

  test('is stale for as long as the source differs', async () => {
    await writeCode('x', 'pro');
    await runCode();

    await typeText('y');
    expect(screen.getByText(STALE_NOTICE)).toBeOnTheScreen();
    await typeText('x');

    expect(screen.queryByText(STALE_NOTICE)).toBeNull();
  });

  test('that the sandbox fails offers Retry until the code changes', async () => {
    failNextCall(await writeCode('x', 'pro'), 'runCode', 'sandbox-failed');

    await runCode();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    await typeText('y');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
