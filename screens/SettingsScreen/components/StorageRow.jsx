import { useFocusEffect } from '@react-navigation/native';
import prettyBytes from 'pretty-bytes';
import { useCallback, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useAdapters } from '../../../context/AdaptersContext';
import { measureStorageUsage } from '../../../services/library/measureStorageUsage';

function describeUsage({ totalBytes, recordBytes, mediaBytes, cacheBytes }) {
  const parts = Object.entries({ Notes: recordBytes, Attachments: mediaBytes, Previews: cacheBytes })
    .filter(([, byteCount]) => byteCount > 0)
    .map(([label, byteCount]) => `${label} ${prettyBytes(byteCount)}`.replaceAll(' ', '\u00a0'));
  return { value: prettyBytes(totalBytes), detail: parts.join(' · ') };
}

/** The space that the app's data takes on this device, measured each time Settings comes to the front. */
export function StorageRow() {
  const adapters = useAdapters();
  const [rowText, setRowText] = useState({ detail: 'Measuring…' });

  useFocusEffect(
    useCallback(() => {
      measureStorageUsage(adapters).then(
        (usage) => setRowText(describeUsage(usage)),
        () => setRowText({ detail: 'Couldn’t be measured just now' }),
      );
    }, [adapters]),
  );

  return <ListRow accessible icon="database-outline" title="Storage used" {...rowText} />;
}
