import { act, screen, within } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';

/**
 * Starts the app with this library, whose notebooks are created a minute apart in this order:
 * "Plant care" (design, #portfolio) and "Algebra" (canvas, #exam) at the top level, "Essay plan" (canvas)
 * in "Semester 3", and "Thermodynamics" (study, #exam) in "Semester 3/Physics".
 */
export async function renderSeededLibrary(options) {
  const app = await renderApp(options);
  const { library } = app.services;
  const notebooks = {};
  await act(async () => {
    const semester = library.createFolder({ name: 'Semester 3' });
    const physics = library.createFolder({ name: 'Physics', parentId: semester.id });
    const [exam, portfolio] = ['exam', 'portfolio'].map(library.createTag);
    const fieldsByKey = {
      plantCare: { kind: 'design', title: 'Plant care', tagIds: [portfolio.id] },
      algebra: { kind: 'canvas', title: 'Algebra', tagIds: [exam.id] },
      essayPlan: { kind: 'canvas', title: 'Essay plan', folderId: semester.id },
      thermodynamics: { kind: 'study', title: 'Thermodynamics', folderId: physics.id, tagIds: [exam.id] },
    };
    for (const [key, fields] of Object.entries(fieldsByKey)) {
      app.adapters.clock.advanceBy(60_000);
      notebooks[key] = await library.createNotebook(fields);
    }
  });
  await advanceTime();
  return { ...app, library, notebooks };
}

/** Returns the list index of the cell that holds `element`. The list recycles cells in any tree order. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the titles of the Library's cards, in display order. */
export function getCardTitles() {
  return screen
    .queryAllByTestId('notebook-card')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((card) => within(card).getAllByText(/./)[0].props.children);
}
