import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { MessageDialog } from '../../MessageDialog';
import { Paywall } from '../../paywall/Paywall';
import { CLOUD_UNAVAILABLE } from '../cloudMessages';

/**
 * Returns `ensurePlan(feature)`, which resolves to whether the user's plan includes `feature`, a key of
 * `FEATURES`. If it does not, the paywall opens first. With the plan, it needs no connection.
 */
export function usePlanCheck() {
  const { account } = useServices();
  const { showOverlay } = useOverlays();

  return async function ensurePlan(feature) {
    if (!account.isAvailable) await showOverlay(MessageDialog, CLOUD_UNAVAILABLE);
    else if (!account.hasFeature(feature)) await showOverlay(Paywall, { feature });
    return account.hasFeature(feature);
  };
}
