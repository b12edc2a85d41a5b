import { buildSignTable } from './display/buildSignTable';
import { buildStudyRows } from './display/buildStudyRows';
import { describeGraph } from './graph/describeGraph';
import { catchFormulaError } from './latex/convertLatex';
import { parseFunction } from './parsing/parseFunction';
import { analyzeFunction } from './study/analyzeFunction';
import { summarizeAnalysis } from './study/summarizeAnalysis';
import { runWithBudget, STEP_BUDGETS } from './workBudget';

/** In Unicode order from α. */
const GREEK_LETTER_NAMES =
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho sigma sigma tau upsilon phi chi psi omega'.split(
    ' ',
  );

function getVariableName(symbol) {
  return symbol
    .normalize('NFKC')
    .replace(/[α-ω]/g, (letter) => GREEK_LETTER_NAMES[letter.charCodeAt(0) - 'α'.charCodeAt(0)]);
}

/**
 * Studies the function of one variable that `latex` defines. Returns `{error, detail?}`, or:
 *
 * - `variable`, `domain`, `roots`, `zeroIntervals`, `yIntercept`, `extrema` and `endpointExtrema`, in plain numbers;
 * - `searchInterval`: null, or the `[min, max]` to which infinite lists are restricted;
 * - `isPartial`: whether a list may lack items even there;
 * - `inflections`: `{positions, isComplete}`;
 * - `rows`, `signTable` and `graph`, for display.
 */
export function computeFunctionStudy(latex) {
  return catchFormulaError(() => {
    const { tree, symbol } = parseFunction(latex);
    const analysis = analyzeFunction(tree);
    // Once this budget is spent, the remaining numbers are written as decimals.
    const display = runWithBudget(STEP_BUDGETS.exactForms, () => ({
      rows: buildStudyRows(analysis, symbol),
      signTable: buildSignTable(analysis),
    }));
    return {
      variable: getVariableName(symbol),
      ...summarizeAnalysis(analysis),
      ...display,
      graph: describeGraph(analysis),
    };
  });
}
