// The model sees only images, so it reads and writes positions as fractions of an image's width and height.
// The app sends and receives surface coordinates.
const { z } = require('zod');

const { hasLeadingStatement } = require('./hasLeadingStatement');
const { requestJson, toImagePart, toJsonPart } = require('./responses');
const { isAnchoredIn, isQuestion, MAX_NOTE_COUNT, MAX_NOTE_LENGTH } = require('../contract/replies');
const { CRITIQUE_PROMPTS } = require('../prompts/critique');
const { ServerError } = require('../ServerError');

// Strict objects reject strokes, body text and any other extra field, which `z.object` would strip.
// The model writes fields in this order, so it knows its question before it chooses the position.
const outputSchema = z.strictObject({
  notes: z.array(z.strictObject({ text: z.string(), surfaceId: z.string(), x: z.number(), y: z.number() })),
});

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

function describeSurface({ bounds, image, links, misses, ...fields }) {
  const toFractions = ({ x, y }) => ({
    x: Number(((x - bounds.x) / bounds.w).toFixed(3)),
    y: Number(((y - bounds.y) / bounds.h).toFixed(3)),
  });
  return {
    ...fields,
    links: links.map(({ bounds: { x, y, w, h }, targetName }) => ({
      targetName,
      topLeft: toFractions({ x, y }),
      bottomRight: toFractions({ x: x + w, y: y + h }),
    })),
    misses: misses.map(({ task, points }) => ({ task, points: points.map(toFractions) })),
  };
}

function toNote({ surfaceId, x, y, text }, surfaces) {
  const surface = surfaces.find(({ id }) => id === surfaceId);
  if (!surface) return null;
  const { bounds } = surface;
  return {
    anchor: { parentId: surfaceId, x: bounds.x + x * bounds.w, y: bounds.y + y * bounds.h },
    text: collapseWhitespace(text),
  };
}

function isRepeated({ surfaceId, text }, surfaces) {
  const surface = surfaces.find(({ id }) => id === surfaceId);
  return surface?.earlierQuestions.some(({ question }) => question === collapseWhitespace(text));
}

function isValidNote({ anchor, text }, surfaces) {
  return text.length <= MAX_NOTE_LENGTH && !hasLeadingStatement(text) && isAnchoredIn(surfaces, anchor);
}

async function critiqueWork({ scope, surfaces }, context) {
  const content = surfaces.flatMap((surface) => [
    toJsonPart(describeSurface(surface)),
    toImagePart(surface.image),
  ]);
  const output = await requestJson(
    { name: 'critique', schema: outputSchema, instructions: CRITIQUE_PROMPTS[scope], content },
    context,
  );
  const statementIndex = output.notes.findIndex(({ text }) => !isQuestion(text));
  if (statementIndex !== -1) throw new ServerError('bad-reply', `notes[${statementIndex}] is not a question`);
  const newNotes = output.notes.filter((note) => !isRepeated(note, surfaces));
  if (newNotes.length === 0) throw new ServerError('no-result', 'the critique has no new notes');

  const notes = newNotes
    .map((note) => toNote(note, surfaces))
    .filter((note) => note && isValidNote(note, surfaces));
  return { notes: notes.slice(0, MAX_NOTE_COUNT) };
}

module.exports = { critiqueWork };
