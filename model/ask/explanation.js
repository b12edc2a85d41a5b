// The cloud's explanation of a function study, as kept in a formula block.
import { z } from 'zod';

/** `latex` is the source that was explained, and each step is Markdown. */
export const explanationSchema = z.object({
  latex: z.string(),
  rows: z.array(z.object({ id: z.string(), steps: z.array(z.string()) })),
});

/** Returns the explanation of a block's present source, or null. Undo can restore an earlier source. */
export function getExplanation({ latex, explanation }) {
  return explanation?.latex === latex ? explanation : null;
}

export function getRowSteps(explanation, rowId) {
  return explanation?.rows.find(({ id }) => id === rowId)?.steps ?? [];
}

/** Returns the steps for each of `studyRows` as `TextBlock`s. */
export function getExplanationBlocks(explanation, studyRows) {
  return studyRows.flatMap(({ id, label }) => {
    const entries = getRowSteps(explanation, id).map((text) => ({ text, hasInlineMath: true }));
    if (entries.length === 0) return [];
    return [
      { kind: 'label', text: `${label}: steps written by AI` },
      { kind: 'list', entries },
    ];
  });
}
