import prettyBytes from 'pretty-bytes';

import { VOLUME_BYTE_COUNT } from '../../services/backup/archiveLayout';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { describeContents } from './describeContents';

/** Shows what `draft` holds and lacks. Closes with 'drive' (the saved `location`), 'pick' or 'share'. */
export function BackupSheet({ draft, location, isRecording, onClose }) {
  const { size, volumes, missingMediaCount, hasDamagedRecords } = draft;
  const isSplit = volumes.length > 1;
  const sizeText = `${prettyBytes(size)}${isSplit ? ` in ${volumes.length} parts` : ' unzipped'}`;

  return (
    <Sheet title="Back up your library" subtitle={`${describeContents(draft)} · ${sizeText}`}>
      {missingMediaCount > 0 && (
        <Banner
          icon="cloud-download-outline"
          color="accentText"
          title={`${formatCount(missingMediaCount, 'attachment')} will be left out`}
          message="A backup holds only what is on this device. Let sync finish first to include everything."
        />
      )}
      {isRecording && (
        <Banner
          icon="microphone-outline"
          color="accentText"
          title="Your unfinished recording will be left out"
          message="Back up again once it is saved."
        />
      )}
      {hasDamagedRecords && (
        <Banner
          title="Some notes can’t be read"
          message="They won’t be in this backup, so keep your earlier backups too."
        />
      )}
      <ListGroup>
        <ListRow
          hasChevron
          icon="cloud-upload-outline"
          title="Save to your drive"
          detail={location ? `In the folder “${location.name}”` : 'Or to any folder that you pick'}
          onPress={() => onClose(location ? 'drive' : 'pick')}
        />
        {location && (
          <ListRow
            hasChevron
            icon="folder-outline"
            title="Choose another folder"
            onPress={() => onClose('pick')}
          />
        )}
        <ListRow
          hasChevron={!isSplit}
          icon="export-variant"
          title="Share as a file"
          color={isSplit ? 'secondaryText' : 'text'}
          detail={
            isSplit
              ? `Only for libraries of up to ${prettyBytes(VOLUME_BYTE_COUNT)}`
              : 'One zip to save or send anywhere'
          }
          onPress={isSplit ? undefined : () => onClose('share')}
        />
      </ListGroup>
      <AppText variant="caption" color="secondaryText">
        It includes the Trash, and a text copy of each notebook that opens without Nibfolio. Anyone who has
        the backup can read it.
      </AppText>
    </Sheet>
  );
}
