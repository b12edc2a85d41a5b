import { layOutPins } from './layOutPins';
import { groupBy } from '../../utils/collections';
import { createItem } from '../items/items';
import { getSurfaceBounds } from '../records/surfaceTypes';

export const isOpenNote = (note) => note.status === 'open';

/** Returns `notes` in the order of their `surfaces`, without those of any other surface. */
export function sortBySurface(notes, surfaces) {
  const notesBySurfaceId = groupBy(notes, (note) => note.parentId);
  return surfaces.flatMap(({ id }) => notesBySurfaceId.get(id) ?? []);
}

/**
 * Returns a `mentorNote` record for each of `questions` (`{parentId, anchor, text}`) whose surface is one of
 * `surfaces`. They are numbered on from `existingNotes`, and anchored clear of them so that exports show every pin.
 */
export function createMentorNotes(questions, { surfaces, existingNotes, createdAt }) {
  const notes = [...existingNotes];
  for (const { parentId, anchor, text } of sortBySurface(questions, surfaces)) {
    const surface = surfaces.find(({ id }) => id === parentId);
    const takenAnchors = notes
      .filter((note) => note.parentId === parentId && note.status !== 'dismissed')
      .map((note) => note.anchor);
    const number = Math.max(0, ...notes.map((note) => note.number)) + 1;
    const fields = {
      type: 'mentorNote',
      kind: 'question',
      anchor: layOutPins([...takenAnchors, anchor], getSurfaceBounds(surface)).at(-1),
      text,
      createdAt,
      number,
      status: 'open',
      reply: '',
    };
    notes.push(createItem(fields, surface, number));
  }
  return notes.slice(existingNotes.length);
}
