import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImagePreview } from './ImagePreview';
import { SPACING } from '../../theme/metrics';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const EXCERPT_LENGTH = 240;
const EXCERPT_LINE_COUNT = 6;
const IMAGE_HEIGHT = 150;
const ENLARGED_IMAGE_HEIGHT = 400;

function getExcerpt(text) {
  return [...text].slice(0, EXCERPT_LENGTH).join('').split('\n').slice(0, EXCERPT_LINE_COUNT).join('\n');
}

function ConsentImage({ image, title }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <Touchable
      aria-label={`Enlarge: ${title}`}
      aria-expanded={isEnlarged}
      onPress={() => setIsEnlarged(!isEnlarged)}
    >
      <ImagePreview image={image} label={title} height={isEnlarged ? ENLARGED_IMAGE_HEIGHT : IMAGE_HEIGHT} />
    </Touchable>
  );
}

/** One part of what will be sent. Long `text` starts as an excerpt that expands to all of it. */
export function ConsentRow({ icon, title, text, images = [], isCode }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = getExcerpt(text);
  const isLong = excerpt.length < text.trimEnd().length;
  const toggleLabel = isExpanded ? 'Show less' : 'Show all';

  return (
    <View style={styles.container}>
      {images.map((image, index) => (
        <ConsentImage key={index} image={image} title={title} />
      ))}
      <View style={styles.row}>
        <Icon name={icon} style={styles.icon} />
        <View style={styles.labels}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="secondaryText" style={isCode && styles.code}>
            {isLong && !isExpanded ? `${excerpt}…` : text}
          </AppText>
          {isLong && (
            <Touchable
              aria-label={`${toggleLabel}: ${title}`}
              aria-expanded={isExpanded}
              hitSlop={SPACING.md}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            >
              <AppText variant="caption" color="accentText">
                {toggleLabel}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { marginTop: SPACING.sm },
  labels: { flex: 1 },
  code: { fontFamily: FONT_FAMILIES.monospace },
  toggle: { alignSelf: 'flex-start', paddingTop: SPACING.xs },
});
