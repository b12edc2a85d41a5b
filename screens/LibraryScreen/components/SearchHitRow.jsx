import { Text, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconCaption } from '../../../components/IconCaption';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '../../../theme/typography';

const DEFAULT_ICON = 'format-text';
const ICONS_BY_TYPE = {
  codeBlock: 'code-tags',
  formulaBlock: 'function-variant',
  frame: 'cellphone',
  handwriting: 'draw',
  mentorNote: 'comment-question-outline',
  passageLink: 'link-variant',
  pdfDoc: 'file-document-outline',
  recording: 'microphone-outline',
  scan: 'line-scan',
  sticky: 'note-outline',
};
const SOURCE_CODE_TYPES = ['codeBlock', 'formulaBlock'];

/** One match inside a notebook: its snippet with the matching words marked, over what and where it is. */
export function SearchHitRow({ hit: { type, parts, caption }, onPress }) {
  const styles = useStyles();
  const isSourceCode = SOURCE_CODE_TYPES.includes(type);
  const snippetText = parts.map(({ text }) => text).join('');
  return (
    <Touchable testID="search-hit" aria-label={`${snippetText}, ${caption}`} onPress={onPress}>
      <View style={styles.row}>
        <AppText numberOfLines={2} style={isSourceCode && styles.sourceCode}>
          {parts.map(({ text, isMatch }, index) => (
            <Text
              key={index}
              testID={isMatch ? 'search-match' : undefined}
              style={isMatch && [styles.match, !isSourceCode && styles.emphasis]}
            >
              {text}
            </Text>
          ))}
        </AppText>
        <IconCaption icon={ICONS_BY_TYPE[type] ?? DEFAULT_ICON} text={caption} numberOfLines={1} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  sourceCode: { fontFamily: FONT_FAMILIES.monospace, fontSize: TEXT_STYLES.label.fontSize },
  match: { color: colors.stickyText, backgroundColor: colors.sticky.yellow },
  emphasis: { fontFamily: FONT_FAMILIES.semibold },
}));
