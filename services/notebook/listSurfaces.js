/** Returns the frames or pages of the notebook in `session`. A notebook has only one of the two. */
export function listSurfaces(session) {
  return [...session.getRecords('frame'), ...session.getRecords('page')];
}
