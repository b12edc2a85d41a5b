import { createContext, use } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { FONT_FAMILIES } from '../../theme/typography';

const CITATION_PATTERN = /^\[(\d+)\]$/;

/** Provides the `getLinkHandler` prop of `AnswerText`. */
export const LinkHandlerContext = createContext(undefined);

/** A link with the plain `text`, which is a citation if that is "[1]". Without a handler it is ordinary text. */
export function AnswerLink({ href, text, children }) {
  const styles = useStyles();
  const openLink = use(LinkHandlerContext)?.(href);
  if (!openLink) return children;

  const sourceNumber = CITATION_PATTERN.exec(text)?.[1];
  return (
    <Text
      role="link"
      aria-label={sourceNumber && `Source ${sourceNumber}`}
      onPress={() => openLink()}
      style={[styles.link, !sourceNumber && styles.underlined]}
    >
      {children}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: { color: colors.linkText, fontFamily: FONT_FAMILIES.semibold },
  underlined: { textDecorationLine: 'underline' },
}));
