import { useNow } from '../../../components/hooks/useNow';
import { Icon } from '../../../components/Icon';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSyncActions } from '../../../components/sync/useSyncActions';
import { useSyncState } from '../../../components/sync/useSyncState';
import { formatRelativeDate } from '../../../utils/formatting';

function getDetail({ status, lastSyncAt }, now) {
  if (status.name === 'off') return 'Your notebooks on every device';
  return status.name === 'current'
    ? `${status.title} · ${formatRelativeDate(lastSyncAt, now)}`
    : status.title;
}

export function SyncSwitchRow() {
  const state = useSyncState();
  const { enableSync, disableSync } = useSyncActions();
  return (
    <SwitchRow
      leading={<Icon name={state.status.icon} color={state.status.color} />}
      title="Sync with your cloud drive"
      detail={getDetail(state, useNow())}
      value={state.syncEnabled}
      onChange={state.syncEnabled ? disableSync : enableSync}
    />
  );
}
