import { CLOUD_UNAVAILABLE } from './cloudMessages';
import { MessageDialog } from '../MessageDialog';
import { Paywall } from '../paywall/Paywall';

/**
 * Resolves to whether the user's plan includes `feature`, a key of `FEATURES`. If it does not, the paywall
 * opens first. With the plan, it needs no connection.
 */
export async function ensurePlan({ account, overlays }, feature) {
  if (!account.isAvailable) await overlays.showOverlay(MessageDialog, CLOUD_UNAVAILABLE);
  else if (!account.hasFeature(feature)) await overlays.showOverlay(Paywall, { feature });
  return account.hasFeature(feature);
}
