import { useCallback, useState } from 'react';

/** Tracks multi-select. Only `listedNotebooks` count as selected, so no action reaches a hidden notebook. */
export function useSelection(listedNotebooks) {
  const [selectedIds, setSelectedIds] = useState(null);

  const startSelection = useCallback(
    (notebooks) => setSelectedIds(new Set(notebooks.map(({ id }) => id))),
    [],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleNotebook = useCallback(({ id }) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  const isSelected = (notebook) => selectedIds?.has(notebook.id) ?? false;
  return {
    isActive: selectedIds !== null,
    notebooks: listedNotebooks.filter(isSelected),
    isSelected,
    startSelection,
    endSelection,
    toggleNotebook,
  };
}
