import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PRIVACY_SECTIONS } from './privacySections';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { MAX_READABLE_WIDTH, SPACING } from '../../theme/metrics';

function renderStatement({ icon, title, text }) {
  return (
    <View key={title} accessible style={styles.statement}>
      <Icon name={icon} color="accentText" />
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText color="secondaryText">{text}</AppText>
      </View>
    </View>
  );
}

export function PrivacyScreen() {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
        {PRIVACY_SECTIONS.map(({ title, statements }) => (
          <ListGroup key={title} title={title}>
            {statements.map(renderStatement)}
          </ListGroup>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_READABLE_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  statement: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1, gap: 2 },
});
