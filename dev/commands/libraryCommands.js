import { millisecondsInDay } from 'date-fns/constants';

import { findTagByName } from '../../model/library/tags';
import { createSampleNotebook } from '../samples/createSampleNotebook';
import { createSketch } from '../samples/createSketch';

const NOTEBOOKS = [
  { kind: 'study', title: 'Entropy and heat', lines: ['Entropy', 'dS > 0', 'why?'], tagNames: ['exam'] },
  { kind: 'canvas', title: 'Linear algebra', lines: ['Ax = b', 'det A = 0 ?'], tagNames: ['exam'] },
  { kind: 'design', title: 'Sign-up ideas', lines: ['Hello!', 'Sign up', 'Skip'] },
  {
    kind: 'study',
    title: 'Reading list',
    lines: ['Norman', 'Tufte', 'Krug'],
    tagNames: ['reading', 'ideas'],
  },
  {
    kind: 'canvas',
    title: 'Everything that I must remember to ask at the next thesis supervision',
    lines: ['Scope?', 'Deadline?'],
  },
  { kind: 'study', title: 'Optics', lines: ['Snell', 'n sin a'], folderKey: 'physics', tagNames: ['exam'] },
  { kind: 'canvas', title: 'Essay plan', lines: ['1. Claim', '2. Evidence'], folderKey: 'semester' },
  {
    kind: 'design',
    title: 'Recipe app',
    lines: ['Soup', 'Bread'],
    folderKey: 'projects',
    tagNames: ['portfolio'],
  },
  { kind: 'design', title: 'Old wireframes', lines: ['Log in', 'Help'], trashedDayCount: 2 },
  { kind: 'canvas', title: 'Scratch pad', lines: ['2 + 2', '= 4'], trashedDayCount: 28 },
];

function sketchLines(surface, lines) {
  const sketch = createSketch(surface);
  const size = surface.width / 8;
  lines.forEach((line, index) =>
    sketch.writeText(line, { x: size * 0.7, y: size * 2 * (index + 1.2), size }),
  );
  return sketch.items;
}

async function addOrganizedLibrary({ services, adapters }) {
  const { library } = services;
  const semester = library.createFolder({ name: 'Semester 3' });
  const folders = {
    semester,
    physics: library.createFolder({ name: 'Physics', parentId: semester.id }),
    projects: library.createFolder({ name: 'Side projects' }),
    archive: library.createFolder({ name: 'Archive', parentId: semester.id }),
  };
  const findOrCreateTag = (name) => findTagByName(library.getView().tags, name) ?? library.createTag(name);

  for (const { lines, folderKey, tagNames = [], trashedDayCount, ...fields } of [...NOTEBOOKS].reverse()) {
    const notebook = await createSampleNotebook(services, fields, (surface) => sketchLines(surface, lines));
    library.updateRecord(notebook.id, {
      folderId: folders[folderKey]?.id ?? null,
      tagIds: tagNames.map((name) => findOrCreateTag(name).id),
      deletedAt: trashedDayCount ? adapters.clock.now() - trashedDayCount * millisecondsInDay : null,
    });
  }
}

export const title = 'Library';
export const commands = [{ label: 'Add folders, tags and notebooks', run: addOrganizedLibrary }];
