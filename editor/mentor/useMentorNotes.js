import { useRecords, useSetting } from '../../context/ServicesContext';
import { isOpenNote, sortBySurface } from '../../model/mentor/mentorNotes';

/** Subscribes to the frames or pages of `session`, and to its mentor notes in the order of those. */
export function useMentorNotes(session) {
  const surfaces = [...useRecords(session, 'frame'), ...useRecords(session, 'page')];
  return { surfaces, notes: sortBySurface(useRecords(session, 'mentorNote'), surfaces) };
}

/** Subscribes to the notes that have a pin and count in badges: the open ones, unless mentor notes are hidden. */
export function usePinnedNotes(session) {
  const [hideMentorNotes] = useSetting('hideMentorNotes');
  const notes = useRecords(session, 'mentorNote');
  return hideMentorNotes ? [] : notes.filter(isOpenNote);
}
