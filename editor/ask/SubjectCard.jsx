import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ImagePreview } from '../../components/cloud/ImagePreview';
import { IconCaption } from '../../components/IconCaption';
import { createStylesHook } from '../../context/ThemeContext';
import { formatExcerpt, joinTextLines } from '../../model/pdf/passages';
import { RADII, SPACING } from '../../theme/metrics';

const IMAGE_HEIGHTS = { full: 112, compact: 56 };
const EXCERPT_LENGTH = 300;

/** Shows what the conversation is about (see `AskSubject`): the start of its text, or else its first picture. */
export const SubjectCard = memo(function SubjectCard({ subject: { icon, title, material }, isCompact }) {
  const [page] = material.pages;
  return (
    <View style={useStyles().card}>
      {page ? (
        <AppText numberOfLines={isCompact ? 2 : 4}>
          {formatExcerpt(joinTextLines(page.text), EXCERPT_LENGTH)}
        </AppText>
      ) : (
        <ImagePreview
          image={material.images[0]}
          label={title}
          height={isCompact ? IMAGE_HEIGHTS.compact : IMAGE_HEIGHTS.full}
        />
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
}));
