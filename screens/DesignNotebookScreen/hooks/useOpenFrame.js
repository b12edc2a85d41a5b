import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useActiveSurface } from '../../../editor/hooks/useActiveSurface';

/** The frames of a design notebook and the open one, which the device remembers. */
export function useOpenFrame(session, target) {
  const { notebookId } = session;
  const { openFrameIds } = useServices();
  const { surfaces, activeSurface, activeIndex, openSurface } = useActiveSurface({
    session,
    type: 'frame',
    target,
    initialId: openFrameIds.getState()[notebookId],
  });
  const frameId = activeSurface?.id;

  useEffect(() => openFrameIds.setState({ [notebookId]: frameId }), [openFrameIds, notebookId, frameId]);

  return { frames: surfaces, frame: activeSurface, activeIndex, openFrame: openSurface };
}
