import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { formatMarkdown } from '../../../model/export/formatMarkdown';
import { containsBounds, containsPoint, intersectsBounds } from '../../../model/geometry/bounds';
import { formulaBlockType } from '../../../model/items/formulaBlock';
import { getItemBounds } from '../../../model/items/items';
import { countPixels } from '../../../test/countPixels';
import { getLastPayload, giveConsent, renderCanvas } from '../../../test/drivers/askDriver';
import { deferNextCall, failNextCall, getModelMock } from '../../../test/drivers/cloudDriver';
import { pressAndSettle, pressButton } from '../../../test/drivers/renderApp';

describe('handwriting to LaTeX', () => {
  const INK = [
    'stroke',
    {
      positions: [
        [60, 90],
        [120, 110],
      ],
    },
  ];

  async function renderConversion({ planId, items = [INK] } = {}) {
    const app = await renderCanvas({ planId, items });
    await app.circleBounds({ x: 30, y: 60, w: 120, h: 80 });
    await pressButton('LaTeX');
    return app;
  }

  async function convertInk() {
    await pressButton('Convert');
    await giveConsent();
  }

  test('opens the paywall for a free user', async () => {
    await renderConversion({ planId: 'free' });

    expect(screen.getByText(/Write maths by hand/)).toBeOnTheScreen();
  });

  test('sends the ink without the item under it', async () => {
    const app = await renderConversion({ items: [INK, ['sticky']] });

    await convertInk();

    const { image } = getLastPayload(app, 'latexFromInk');
    expect(countPixels(image, ([red]) => red < 60)).toBeGreaterThan(0);
    expect(countPixels(image, ([red, , blue]) => red !== blue)).toBe(0);
  });

  test('adds the corrected formula beside the ink', async () => {
    const app = await renderConversion();
    await convertInk();

    fireEvent.changeText(screen.getByDisplayValue('x^2'), 'x^3');
    await pressAndSettle('Add to page');

    const [block] = app.getItems('formulaBlock');
    expect(block.latex).toBe('x^3');
    expect(intersectsBounds(block.bounds, getItemBounds(app.getItems('stroke')[0]))).toBe(false);
  });

  describe('when another item fills the view', () => {
    const STICKY_BOUNDS = { x: -200, y: -100, w: 700, h: 900 };

    async function addFormula() {
      const app = await renderConversion({ items: [INK, ['sticky', { bounds: STICKY_BOUNDS }]] });
      await convertInk();
      await pressAndSettle('Add to page');
      return { ...app, block: app.getItems('formulaBlock')[0] };
    }

    test('the formula does not cover it', async () => {
      const { block } = await addFormula();

      expect(intersectsBounds(block.bounds, STICKY_BOUNDS)).toBe(false);
    });

    test('the view moves to the formula', async () => {
      const { editor, block } = await addFormula();

      expect(containsBounds(editor.view.getVisibleBounds(), block.bounds)).toBe(true);
    });
  });

  describe('in place of the ink', () => {
    async function replaceInk() {
      const app = await renderConversion();
      await convertInk();
      await pressButton('Replace the ink', 'tab');
      await pressAndSettle('Add to page');
      return app;
    }

    test('puts the block where the ink was', async () => {
      const app = await replaceInk();

      expect(app.getItems('stroke')).toEqual([]);
      expect(containsPoint(app.getItems('formulaBlock')[0].bounds, { x: 90, y: 100 })).toBe(true);
    });

    test('is one undo step', async () => {
      const app = await replaceInk();

      await pressButton('Undo');

      expect(app.getItems('stroke')).toHaveLength(1);
      expect(app.getItems('formulaBlock')).toEqual([]);
    });
  });

  test('asks before discarding an unedited result', async () => {
    await renderConversion();
    await convertInk();

    await pressButton('Close');

    expect(screen.getByText('Discard this formula?')).toBeOnTheScreen();
  });

  test('says when the ink holds no math', async () => {
    const app = await renderConversion();
    failNextCall(app, 'latexFromInk', 'no-result');

    await convertInk();

    expect(screen.getByText('No maths found')).toBeOnTheScreen();
  });
});

describe('the explained function study', () => {
  async function renderStudySheet() {
    const app = await renderCanvas({ planId: 'pro', items: [['formulaBlock', { latex: 'x^2-1' }]] });
    await app.dragPointer([[100, 100]]);
    await pressButton('Study');
    return { ...app, getBlock: () => app.getItems('formulaBlock')[0] };
  }

  async function explainSteps() {
    await pressButton('Explain the steps');
    await giveConsent();
  }

  test("sends the formula and the device's results", async () => {
    const app = await renderStudySheet();

    await explainSteps();

    expect(getLastPayload(app, 'explainStudy')).toEqual({
      latex: 'x^2-1',
      rows: expect.arrayContaining([{ id: 'roots', label: 'Roots', value: '−1, 1' }]),
    });
  });

  test("shows steps under their row, whose value stays the device's", async () => {
    const app = await renderStudySheet();
    getModelMock(app, 'explainStudy').mockImplementationOnce(async ({ rows }) => ({
      rows: rows.map(({ id }) => ({ id, value: '42', steps: [`Step for ${id}.`] })).reverse(),
    }));

    await explainSteps();

    const row = within(screen.getByTestId('study-row-roots'));
    expect(row.getByText('Step for roots.')).toBeOnTheScreen();
    expect(row.getByLabelText('Roots: −1, 1')).toBeOnTheScreen();
  });

  test('hides the steps with the switch', async () => {
    await renderStudySheet();
    await explainSteps();

    await pressButton('Show the steps', 'switch');

    expect(screen.queryByTestId('study-steps')).toBeNull();
  });

  test('drops the explanation when the source changes, and restores it on undo', async () => {
    const app = await renderStudySheet();
    await explainSteps();
    await pressAndSettle('Close');

    await pressButton('Edit');
    fireEvent.changeText(screen.getByDisplayValue('x^2-1'), 'x^2-4');
    await pressAndSettle('Save');
    expect(app.getBlock().explanation).toBeNull();

    await pressButton('Undo');
    expect(app.getBlock().explanation.latex).toBe('x^2-1');
  });

  test('does not overwrite a source that another device changed meanwhile', async () => {
    const app = await renderStudySheet();
    const finishCall = deferNextCall(app, 'explainStudy');
    await explainSteps();

    await act(async () => app.services.store.applyChange({ upserts: [{ ...app.getBlock(), latex: 'x^3' }] }));
    await finishCall();

    await screen.findByText('Sample step for Roots.');
    expect(app.getBlock()).toMatchObject({ latex: 'x^3', explanation: null });
  });

  test('exports the steps to Markdown with their math', async () => {
    const app = await renderStudySheet();
    getModelMock(app, 'explainStudy').mockImplementationOnce(async ({ rows }) => ({
      rows: rows.map(({ id }) => ({ id, steps: ['Solve $x_1^2 = 1$ <b>'] })),
    }));

    await explainSteps();

    expect(formatMarkdown(formulaBlockType.getDetailBlocks(app.getBlock()))).toContain(
      '**Roots: steps written by AI**\n\n- Solve $x_1^2 = 1$ \\<b\\>',
    );
  });
});
