import { describeNotice } from './exportMessages';
import { groupBy } from '../../utils/collections';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** Lists the `ExportNotice`s of a finished export, by notebook. Closes with true if the user still shares it. */
export function ExportNoticesDialog({ notices, onClose }) {
  const noticesByTitle = groupBy(notices, ({ notebookTitle }) => notebookTitle);
  return (
    <Dialog title="Before you share">
      {[...noticesByTitle].map(([title, notebookNotices]) => (
        <ListGroup key={title ?? ''} title={title}>
          {notebookNotices.map((notice, index) => (
            <ListRow
              key={index}
              accessible
              leading={<Icon name="alert-outline" color="accentText" />}
              {...describeNotice(notice)}
            />
          ))}
        </ListGroup>
      ))}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={() => onClose(false)} />
        <Button label="Share anyway" onPress={() => onClose(true)} />
      </ButtonRow>
    </Dialog>
  );
}
