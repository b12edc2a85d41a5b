import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ImagePreview } from '../../components/cloud/ImagePreview';
import { IconCaption } from '../../components/IconCaption';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { createStylesHook } from '../../context/ThemeContext';
import { joinTextLines } from '../../model/pdf/passages';
import { RADII, SPACING } from '../../theme/metrics';
import { formatExcerpt } from '../../utils/formatting';

const IMAGE_HEIGHT = 104;
const THUMBNAIL = { width: 96, imageHeight: 40 };
const EXCERPT_LENGTH = 300;

/** Shows what the conversation is about (see `AskSubject`): the start of its text, or else its first picture. */
export const SubjectCard = memo(function SubjectCard({ subject: { icon, title, material }, isCompact }) {
  const styles = useStyles();
  const [page] = material.pages;
  const [image] = material.images;

  if (isCompact && !page) {
    const thumbnail = (
      <View style={styles.thumbnail}>
        <ImagePreview image={image} height={THUMBNAIL.imageHeight} />
      </View>
    );
    return (
      <ListGroup>
        <ListRow leading={thumbnail} title={title} />
      </ListGroup>
    );
  }
  return (
    <View style={styles.card}>
      {page ? (
        <AppText numberOfLines={isCompact ? 2 : 4}>
          {formatExcerpt(joinTextLines(page.text), EXCERPT_LENGTH)}
        </AppText>
      ) : (
        <ImagePreview image={image} label={title} height={IMAGE_HEIGHT} />
      )}
      <IconCaption icon={icon} text={title} numberOfLines={1} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceInset,
  },
  thumbnail: { width: THUMBNAIL.width },
}));
