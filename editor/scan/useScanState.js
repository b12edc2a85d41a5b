import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';

/** Returns the `status` of `scan`, refined to 'remote' if another device has its job and 'empty' if it has no text. */
export function useScanState({ status, imageUri, recognizedText }) {
  const { recognitionQueue } = useServices();
  const isClaimed = useStore(recognitionQueue.state, (state) => state.claimedImageUris.includes(imageUri));
  if (status === 'pending' && !isClaimed) return 'remote';
  return status === 'done' && recognizedText.trim() === '' ? 'empty' : status;
}
