import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { getItemsBounds } from '../../model/items/items';
import { getRecordType } from '../../model/records/recordTypes';
import { createEditor } from '../createEditor';
import { findTargetItems } from '../findTargetItems';
import { ITEM_BEHAVIORS } from '../registry';

/**
 * Returns the editor of `session`, showing `surface`. `tools` and `itemBehaviors` are read once.
 * Each new `target` (see `findTargetItems`) is scrolled to and selected when its surface is open.
 */
export function useEditor({ session, surface, tools, itemBehaviors, target }) {
  const dependencies = {
    services: useServices(),
    adapters: useAdapters(),
    overlays: useOverlays(),
    navigation: useNavigation(),
  };
  const { colors } = useTheme();
  const [editor] = useState(() =>
    createEditor({ session, tools, itemBehaviors: { ...ITEM_BEHAVIORS, ...itemBehaviors }, ...dependencies }),
  );

  const surfaceId = surface?.id;
  const openSurface = useEffectEvent(() => editor.openSurface(surface, colors));
  useEffect(() => {
    if (!surfaceId) return undefined;
    let isCurrent = true;
    editor.state.setState({ openError: null });
    session.loadInk(surfaceId).then(
      () => isCurrent && openSurface(),
      (openError) => isCurrent && editor.state.setState({ openError }),
    );
    return () => {
      isCurrent = false;
      editor.closeSurface();
    };
  }, [editor, session, surfaceId]);

  useEffect(() => editor.repaintSurface(surface, colors), [editor, surface, colors]);

  const isTargetOpen = useStore(
    editor.state,
    ({ scene }) => scene !== null && scene.surfaceId === target?.surfaceId,
  );
  const revealedTargetRef = useRef(null);
  useEffect(() => {
    if (!isTargetOpen || !editor.getScene() || revealedTargetRef.current === target) return;
    const items = findTargetItems(session, target);
    if (items.length === 0) return;
    revealedTargetRef.current = target;
    const [item] = items;
    editor.view.revealBounds(getItemsBounds(items, session.getRecord));
    if (getRecordType(item.type).isSelectable) editor.selectItems(items.map(({ id }) => id));
    editor.itemBehaviors[item.type]?.onReveal?.(editor, item, target);
  }, [editor, session, target, isTargetOpen]);

  return editor;
}
