// Loading MathJax is slow: require this module on first use, as `convertLatex.js` does.
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import { STATE } from 'mathjax-full/js/core/MathItem';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

import { AppError } from '../../../utils/AppError';

RegisterHTMLHandler(liteAdaptor());

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'cancel'],
    formatError(inputJax, error) {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

function convertSource(latex, options) {
  try {
    return mathDocument.convert(latex, options);
  } catch (error) {
    // A TexError has an `id` and a message written for authors. Malformed input can also throw others.
    throw new AppError('invalidLatex', `MathJax rejected latex: ${error.message}`, {
      detail: error.id ? error.message : undefined,
    });
  }
}

export function convertToMathMl(latex) {
  return convertSource(latex, { end: STATE.CONVERT });
}

export function convertToSvg(latex, isDisplay) {
  return convertSource(latex, { display: isDisplay }).children[0];
}
