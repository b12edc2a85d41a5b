import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { formatExcerpt } from '../../utils/formatting';

const MAX_TITLE_LENGTH = 100;

/** The numbered `sources` of a web search, or a notice that it has none. */
export function SourceList({ sources, onOpenUrl }) {
  const styles = useStyles();
  if (sources.length === 0) {
    return (
      <Banner
        icon="web-off"
        color="secondaryText"
        title="No sources found"
        message="No web page backs this answer, so check it before you rely on it."
      />
    );
  }
  return (
    <ListGroup title="Sources">
      {sources.map(({ number, title, domain, url }) => (
        <ListRow
          key={number}
          role="link"
          aria-label={`Source ${number}: ${title}, ${domain}`}
          leading={
            <View style={styles.number}>
              <AppText variant="label" color="linkText">
                {number}
              </AppText>
            </View>
          }
          title={formatExcerpt(title, MAX_TITLE_LENGTH)}
          detail={domain}
          onPress={() => onOpenUrl(url)}
        >
          <Icon name="open-in-new" size={18} color="secondaryText" />
        </ListRow>
      ))}
    </ListGroup>
  );
}

const useStyles = createStylesHook((colors) => ({
  number: {
    minWidth: SPACING.xxl,
    minHeight: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.studyTint,
  },
}));
