import { useStore } from 'zustand';

import { RecorderBar } from './RecorderBar';
import { useRecorderNotices } from './useRecorderNotices';
import { TopBarHost } from '../../components/TopBarHost';
import { useServices } from '../../context/ServicesContext';

/** Shows the recorder above `children`, which are all the app's screens. */
export function RecorderHost({ children }) {
  const { recorder } = useServices();
  const phase = useStore(recorder.state, (state) => state.phase);
  const hasUnsavedAudio = useStore(recorder.state, (state) => state.hasUnsavedAudio);
  const isVisible = phase === 'idle' ? hasUnsavedAudio : phase !== 'starting';
  useRecorderNotices();

  return <TopBarHost bar={isVisible && <RecorderBar phase={phase} />}>{children}</TopBarHost>;
}
