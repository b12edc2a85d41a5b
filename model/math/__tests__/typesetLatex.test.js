import { typesetFormula } from '../latex/typesetLatex';

test.each(['|', '‖'])('refuses 2,000 "%s" characters without typesetting them', (bar) => {
  expect(typesetFormula(bar.repeat(2000))).toMatchObject({ error: 'tooComplex' });
});

test('typesets 100 absolute values', () => {
  expect(typesetFormula('|x|+'.repeat(100)).width).toBeGreaterThan(0);
});
