import { randomUUID } from 'node:crypto';

/** Makes the directory picker of `app` return the fake drive `driveId`, by default a new one. Returns the id. */
export async function selectDrive(app, driveId = `test-${randomUUID()}`) {
  await app.page.evaluate(
    (id) => window.nibfolioDev.adapters.drive.setPickedLocation({ id, name: 'Nibfolio' }),
    driveId,
  );
  return driveId;
}
