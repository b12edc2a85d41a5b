// What the OpenAI stand-in answers. It understands nothing, so every answer is labelled as a sample.

const SAMPLE_LABEL = '*Sample answer from the development stand-in.*';
const SAMPLE_LATEX = "f'(x) = 3x^2 - 3 \\quad \\text{(sample)}";
const SAMPLE_TRANSCRIPT =
  'Sample transcript. We set the derivative to zero and look at each side. The slope changes sign here, and that is what makes it a maximum.';

const REGION_ANSWER = `These are the **critical points**: the only places where the curve *can* turn.

$$f'(x) = 3x^2 - 3 = 3(x - 1)(x + 1)$$

- At $x = -1$ the slope changes from positive to negative, so there is a local maximum.
- At $x = 1$ it changes from negative to positive, so there is a local minimum.`;

const FOLLOW_UP_ANSWER = `Use the second derivative, $f''(x) = 6x$. It is negative at $x = -1$ and positive at $x = 1$, which confirms both results.

### In short

| Point | $f''(x)$ | Kind |
| --- | --- | --- |
| $(-1, 2)$ | $-6$ | Maximum |
| $(1, -2)$ | $6$ | Minimum |

You can check $\\frac{dy}{dx}$ with \`sympy\`:

\`\`\`python
solve(diff(x**3 - 3*x, x), x)
\`\`\``;

const SEARCH_CLAIMS = [
  {
    claim: 'A **critical point** is where the derivative is zero or does not exist.',
    title: 'Sample source: Critical points',
    url: 'https://www.example.org/calculus/critical-points',
  },
  {
    claim: "It is a turning point only if $f'(x)$ changes sign there, which $x^3$ at zero does not.",
    title: 'Sample source: The first derivative test',
    url: 'https://maths.example.com/first-derivative-test',
  },
];

const QUESTIONS = {
  frames: [
    'Sample: What would a first-time user tap first here, and is that the action you want?',
    'Sample: How does someone get back from this screen if they arrived by mistake?',
    'Sample: What does this area show before there is anything to list?',
    'Sample: How does the user know that their last action worked?',
    'Sample: Can a thumb reach this while the phone is held in one hand?',
    'Sample: What happens here when the name is three times as long?',
  ],
  notes: [
    'Sample: Which rule takes you from the line above to this one?',
    'Sample: Does this still hold at zero, and how could you check?',
    'Sample: Could you define this term without looking at the source?',
    'Sample: Which assumption does this step rely on?',
    'Sample: Do the units on both sides agree?',
    'Sample: What example would prove this claim wrong?',
  ],
};
const NOTE_POSITIONS = [
  { x: 0.74, y: 0.2 },
  { x: 0.26, y: 0.48 },
  { x: 0.7, y: 0.8 },
];

function buildAnswer({ pages, isFollowUp }) {
  if (isFollowUp) return `${FOLLOW_UP_ANSWER}\n\n${SAMPLE_LABEL}`;
  if (pages.length === 0) return `${REGION_ANSWER}\n\n${SAMPLE_LABEL}`;
  const { label, pageNumber } = pages.at(-1);
  return `The passage says that the **entropy** of an isolated system never decreases:

$$\\Delta S \\ge \\int \\frac{\\delta Q}{T}$$

Equality holds only for a reversible process. The argument is on [p. ${label}](page:${pageNumber}).

${SAMPLE_LABEL}`;
}

/** Returns `{text, annotations}`, with inline links annotated as OpenAI's web search does. */
function buildSearchAnswer() {
  let text = '';
  const annotations = SEARCH_CLAIMS.map(({ claim, title, url }) => {
    const link = `([${new URL(url).hostname}](${url}))`;
    const startIndex = text.length + claim.length + 1;
    text += `${claim} ${link}\n\n`;
    return { type: 'url_citation', title, url, start_index: startIndex, end_index: startIndex + link.length };
  });
  return { text: text + SAMPLE_LABEL, annotations };
}

/** Assigns at least three questions not asked before to `surfaces` in turn. Positions are image fractions. */
function buildNotes(scope, surfaces) {
  const earlierQuestions = surfaces.flatMap((surface) =>
    surface.earlierQuestions.map(({ question }) => question),
  );
  return QUESTIONS[scope]
    .filter((text) => !earlierQuestions.includes(text))
    .slice(0, Math.max(NOTE_POSITIONS.length, surfaces.length))
    .map((text, index) => ({
      surfaceId: surfaces[index % surfaces.length].id,
      ...NOTE_POSITIONS[index % NOTE_POSITIONS.length],
      text,
    }));
}

const STEPS_BY_LABEL = [
  [
    /domain/i,
    ['Look for denominators, even roots and logarithms.', 'Keep every $x$ for which they are all defined.'],
  ],
  [/root/i, ['Solve $f(x) = 0$.', 'Factorise, then set each factor to zero.']],
  [/intercept/i, ['Substitute $x = 0$ to get $f(0)$.']],
  [/inflection/i, ["Solve $f''(x) = 0$ and check that $f''$ changes sign."]],
  [/asymptote/i, ['Work out $\\lim_{x \\to \\pm\\infty} f(x)$ and the limits at each gap.']],
  [/symmetry/i, ['Compare $f(-x)$ with $f(x)$ and $-f(x)$.']],
];
const DEFAULT_STEPS = ["Differentiate and solve $f'(x) = 0$.", "Check the sign of $f'$ on both sides."];

function buildExplanation({ rows }) {
  return {
    rows: rows.map(({ id, label }) => {
      const [firstStep, ...laterSteps] =
        STEPS_BY_LABEL.find(([pattern]) => pattern.test(label))?.[1] ?? DEFAULT_STEPS;
      return { id, steps: [`Sample: ${firstStep}`, ...laterSteps] };
    }),
  };
}

/** Runs nothing. It echoes printed string literals and `stdin`, and recognizes an endless loop or a raised error. */
function buildShellOutput({ source, stdin }) {
  const printedLines = [...source.matchAll(/(?:print|console\.log)\((["'])(.*?)\1\)/g)].map(
    (match) => `${match[2]}\n`,
  );
  const stdout = `Sample output: the stand-in runs no code.\n${printedLines.join('')}${stdin}`;
  if (/while\s*\(?true/i.test(source))
    return { stdout, stderr: '', outcome: { type: 'exit', exit_code: 124 } };
  const errorName = source.match(/(?:raise|throw new) (\w+)/)?.[1];
  const stderr = errorName ? `Traceback (most recent call last):\n${errorName}: sample error\n` : '';
  return { stdout, stderr, outcome: { type: 'exit', exit_code: errorName ? 1 : 0 } };
}

module.exports = {
  SAMPLE_LATEX,
  SAMPLE_TRANSCRIPT,
  buildAnswer,
  buildExplanation,
  buildNotes,
  buildSearchAnswer,
  buildShellOutput,
};
