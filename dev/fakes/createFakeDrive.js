import { createHttpMediaStore } from './createHttpMediaStore';
import { faults } from './faults';
import { withDriveFaults } from './withDriveFaults';
import { CLIENT_HOST, DRIVE_PORT } from '../backendAddresses';

/** The `drive` adapter on the fake drive's server, which runs on the same computer as Metro. */
export function createFakeDrive() {
  const mediaStoresById = new Map();
  let pickedLocation = { id: 'nibfolio', name: 'Nibfolio' };

  return {
    pickLocation: async () => pickedLocation,

    /** Sets what the picker returns: a location, whose `id` names a separate drive, or null to cancel. */
    setPickedLocation(location) {
      pickedLocation = location;
    },

    openMediaStore({ id }) {
      if (!mediaStoresById.has(id)) {
        const mediaStore = createHttpMediaStore(`http://${CLIENT_HOST}:${DRIVE_PORT}/${id}`);
        mediaStoresById.set(
          id,
          withDriveFaults(mediaStore, () => faults.getState().driveFault),
        );
      }
      return mediaStoresById.get(id);
    },
  };
}
