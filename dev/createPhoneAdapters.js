import '../platform/polyfills';

import { createPlatformAdapters } from '../platform';
import { addFakes } from './addFakes';

/** The real adapters, except for the hosted services that `addFakes` replaces. */
export function createPhoneAdapters() {
  return addFakes(createPlatformAdapters());
}
