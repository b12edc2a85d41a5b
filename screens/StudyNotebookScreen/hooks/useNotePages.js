import { useEffect } from 'react';
import { useStore } from 'zustand';

import { MenuSheet } from '../../../components/MenuSheet';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { useActiveSurface } from '../../../editor/hooks/useActiveSurface';
import { createPage } from '../../../model/records/surfaceTypes';
import { PageOverviewSheet } from '../components/PageOverviewSheet';

const PAPER_CHOICES = [
  { paper: 'blank', label: 'Blank', icon: 'checkbox-blank-outline' },
  { paper: 'ruled', label: 'Ruled', icon: 'view-headline' },
  { paper: 'grid', label: 'Grid', icon: 'grid' },
  { paper: 'dotted', label: 'Dotted', icon: 'dots-grid' },
];

/** The open note page of a study notebook, which is remembered, and the actions on its pages. */
export function useNotePages(study) {
  const { session } = study;
  const { pdf } = useServices();
  const { showOverlay, showUndoToast } = useOverlays();
  const target = useStore(study.state, (state) => state.noteTarget);
  const {
    surfaces: pages,
    activeSurface: page,
    activeIndex,
    openSurface,
  } = useActiveSurface({ session, type: 'page', target });
  // Sync can leave the notebook without a page.
  const pageId = page?.id;

  useEffect(() => pdf.updateStudyView(session.notebookId, { pageId }), [pdf, session, pageId]);

  function buildPage() {
    return createPage({
      notebookId: session.notebookId,
      pages: session.getRecords('page'),
      paper: page?.paper,
    });
  }

  function addPage() {
    const newPage = buildPage();
    session.commitChange({ upserts: [newPage] });
    openSurface(newPage.id);
  }

  /** An empty page replaces the only one, so that there is always a page to write and link on. */
  async function deletePage() {
    await session.loadInk(pageId);
    const upserts = pages.length === 1 ? [buildPage()] : [];
    const revertDeletion = session.commitChange({ upserts, deletions: [page] });
    showUndoToast(`Page ${activeIndex + 1} deleted`, () => {
      revertDeletion();
      openSurface(pageId);
    });
  }

  function showPaperMenu() {
    const actions = PAPER_CHOICES.map(({ paper, ...choice }) => ({
      ...choice,
      isSelected: paper === page.paper,
      onPress: () => session.updateRecord(pageId, { paper }),
    }));
    showOverlay(MenuSheet, { title: 'Paper', actions });
  }

  async function showOverview() {
    const chosenId = await showOverlay(PageOverviewSheet, { session, activePageId: pageId, onAdd: addPage });
    if (chosenId) openSurface(chosenId);
  }

  function listMenuActions() {
    const paperLabel = PAPER_CHOICES.find(({ paper }) => paper === page.paper).label;
    return [
      { label: 'Paper', detail: paperLabel, icon: 'note-text-outline', onPress: showPaperMenu },
      {
        label: `Delete note page ${activeIndex + 1}`,
        icon: 'delete-outline',
        isDestructive: true,
        onPress: deletePage,
      },
    ];
  }

  return {
    target,
    pages,
    page,
    activeIndex,
    openPage: openSurface,
    addPage,
    showOverview,
    menuActions: page ? listMenuActions() : [],
  };
}
