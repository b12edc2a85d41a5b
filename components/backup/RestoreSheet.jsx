import { useState } from 'react';

import { describeContents } from './describeContents';
import { formatBackupDate } from './formatBackupDate';
import { KindIcon, ReturningGroup } from './ReturningGroup';
import { compareNames } from '../../model/library/names';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';

function describeRemainder({ notebooks }, hasChanges) {
  if (!hasChanges) return 'Everything in this backup is already on this device.';
  const presentCount = notebooks.filter(({ action, copySeed }) => !action && !copySeed).length;
  const presentText =
    presentCount > 0 ? `${formatCount(presentCount, 'notebook is', 'notebooks are')} already here. ` : '';
  return `${presentText}Nothing on this device is replaced or deleted.`;
}

/** Shows what a verified backup holds and what restoring it changes. Closes with `{copyIds}` to go on. */
export function RestoreSheet({ plan, onClose }) {
  const [copyIds, setCopyIds] = useState([]);
  const notebooks = [...plan.notebooks].sort((first, second) => compareNames(first.title, second.title));
  const returningNotebooks = notebooks.filter(({ action }) => action);
  const changedNotebooks = notebooks.filter(({ copySeed }) => copySeed);
  const hasReturns = [returningNotebooks, plan.libraryRevisions, plan.lostFileNames].some(
    ({ length }) => length > 0,
  );
  const hasChanges = hasReturns || changedNotebooks.length > 0;
  const restoredCount = returningNotebooks.length + copyIds.length;

  return (
    <Sheet
      title="Restore from a backup"
      action={
        hasChanges ? (
          <Button
            label={restoredCount > 0 ? `Restore ${formatCount(restoredCount, 'notebook')}` : 'Restore'}
            disabled={!hasReturns && copyIds.length === 0}
            onPress={() => onClose({ copyIds })}
          />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      <ListGroup>
        <ListRow
          leading={<Icon name="check-decagram-outline" color="success" />}
          title={formatBackupDate(plan.createdAt)}
          detail={`Verified · ${describeContents({ notebookCount: notebooks.length, mediaCount: plan.mediaCount })}`}
        />
      </ListGroup>
      {hasReturns && <ReturningGroup notebooks={returningNotebooks} plan={plan} />}
      {changedNotebooks.length > 0 && (
        <ListGroup title="Different on this device">
          {changedNotebooks.map(({ id, kind, title }) => (
            <SwitchRow
              key={id}
              leading={<KindIcon kind={kind} />}
              title={title}
              detail="Restore as a dated copy"
              value={copyIds.includes(id)}
              onChange={(isCopied) =>
                setCopyIds(isCopied ? [...copyIds, id] : copyIds.filter((copyId) => copyId !== id))
              }
            />
          ))}
        </ListGroup>
      )}
      <AppText variant={hasChanges ? 'caption' : 'body'} color="secondaryText">
        {describeRemainder(plan, hasChanges)}
      </AppText>
    </Sheet>
  );
}
