import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';

export const title = 'Calculus, week 6';

function buildRecords(page) {
  const sketch = createSketch(page);
  sketch.writeText('Curve sketching', { x: 24, y: 44, size: 22 });
  const cubic = sketch.addFormula({ x: 24, y: 68 }, { latex: 'f(x) = x^3 - 3x', showsGraph: true });

  sketch.writeText("f'(x) = 3x", { x: 24, y: 384, size: 15 });
  sketch.writeText('2', { x: 120, y: 374, size: 9 });
  sketch.writeText('- 3', { x: 132, y: 384, size: 15 });
  sketch.writeText('zero at x = 1, -1', { x: 24, y: 420, size: 14 }, { color: 'blue' });
  const sticky = sketch.addItem({
    type: 'sticky',
    text: 'Check the sign of f′ on both sides of ±1',
    color: 'yellow',
    bounds: { x: 222, y: 352, w: 144, h: 124 },
  });
  sketch.addItem({ type: 'connector', fromId: cubic.id, toId: sticky.id, color: 'black' });

  sketch.writeText('Homework', { x: 24, y: 492, size: 16 }, { color: 'red' });
  sketch.addFormula({ x: 24, y: 510 }, { latex: 'g(x) = \\frac{x^3 - 1}{x^2 - 1}', showsGraph: false });
  sketch.addFormula({ x: 198, y: 510 }, { latex: 'y = \\sin x + \\cos x', showsGraph: false });
  return sketch.items;
}

export function createSample({ services }) {
  return createSampleNotebook(services, { kind: 'canvas', title }, buildRecords);
}
