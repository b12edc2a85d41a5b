import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { ensurePlan } from '../ensurePlan';

/** Returns `ensurePlan` as a function of `feature` alone. */
export function usePlanCheck() {
  const { account } = useServices();
  const overlays = useOverlays();
  return (feature) => ensurePlan({ account, overlays }, feature);
}
