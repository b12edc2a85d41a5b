import { runWithProgress } from '../../components/runWithProgress';
import { convertImages } from '../../services/images/convertImages';
import { formatCount } from '../../utils/formatting';

/** Runs `convertImages` with progress. Resolves to an empty array if the user cancels. */
export function importImages({ overlays, ...options }, handleImage) {
  const title = `Adding ${formatCount(options.sources.length, 'photo')}`;
  return runWithProgress(overlays, title, async ({ onProgress, signal }) => {
    const results = await convertImages({ ...options, onProgress, signal }, handleImage);
    return signal.aborted ? [] : results;
  });
}
