import { View } from 'react-native';

import { SourceList } from './SourceList';
import { AnswerText } from '../../components/answer/AnswerText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirmExternalLink, openExternalLink } from '../../components/externalLinks';
import { IconCaption } from '../../components/IconCaption';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { createStylesHook } from '../../context/ThemeContext';
import { findLinkedPage, formatAnswerForCopy } from '../../model/ask/answerLinks';
import { isWebUrl } from '../../model/export/textLines';
import { RADII, SPACING } from '../../theme/metrics';

const CAPTIONS_BY_ORIGIN = {
  ask: { icon: 'cloud-outline', text: 'AI answer · may be wrong' },
  search: { icon: 'web', text: 'AI web search · may be wrong' },
  device: { icon: 'cellphone', text: 'On-device AI · may be wrong' },
};

export function QuestionBubble({ question }) {
  return (
    <View style={useStyles().question}>
      <AppText selectable>{question}</AppText>
    </View>
  );
}

/** One question with its answer. A link to a PDF page of `material` calls `onOpenPage({pageNumber, label})`. */
export function Turn({ turn, material, onOpenPage }) {
  const { clipboard, linking } = useAdapters();
  const overlays = useOverlays();
  const styles = useStyles();
  const { question, answer, sources, origin } = turn;
  const openUrl = (url) => openExternalLink({ overlays, linking }, url);

  /** The model may have put the user's content in a URL that is not a listed source, so that one is shown first. */
  function getLinkHandler(href) {
    const page = findLinkedPage(material, href);
    if (page) return () => onOpenPage(page);
    if (!isWebUrl(href)) return undefined;
    const isSource = sources?.some(({ url }) => url === href);
    return () => (isSource ? openUrl(href) : confirmExternalLink({ overlays, linking }, href));
  }

  async function copyAnswer() {
    await clipboard.copyText(formatAnswerForCopy(turn));
    overlays.showToast('Answer copied');
  }

  return (
    <View testID="ask-turn" style={styles.turn}>
      <QuestionBubble question={question} />
      <AnswerText markdown={answer} getLinkHandler={getLinkHandler} />
      {sources && <SourceList sources={sources} onOpenUrl={openUrl} />}
      <View style={styles.footer}>
        <View style={styles.origin}>
          <IconCaption {...CAPTIONS_BY_ORIGIN[origin]} />
        </View>
        <Button
          isCompact
          variant="secondary"
          icon="content-copy"
          label="Copy"
          aria-label="Copy answer"
          onPress={copyAnswer}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  turn: { gap: SPACING.md, paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: colors.border },
  question: {
    maxWidth: '88%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.control,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  origin: { flex: 1 },
}));
