import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../context/ServicesContext';

/** Lists the backup directory. `driveBackups` and `error` are both undefined while that is in progress. */
export function useDriveBackups() {
  const { backups } = useServices();
  const location = useStore(backups.state, backups.getLocation);
  const [requestNumber, setRequestNumber] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!location) return undefined;
    let isCurrent = true;
    const saveResult = (fields) => isCurrent && setResult({ location, requestNumber, ...fields });
    backups.listDriveBackups().then(
      (driveBackups) => saveResult({ driveBackups }),
      (error) => saveResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [backups, location, requestNumber]);

  const { driveBackups, error } =
    result.location === location && result.requestNumber === requestNumber ? result : {};
  return { location, driveBackups, error, reloadList: () => setRequestNumber((number) => number + 1) };
}
