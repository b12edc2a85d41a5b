import { StyleSheet, View } from 'react-native';

import { PRIVACY_SECTIONS } from './privacySections';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StackScrollView } from '../../components/StackScrollView';
import { SPACING } from '../../theme/metrics';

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
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <StackScrollView>
        {PRIVACY_SECTIONS.map(({ title, statements }) => (
          <ListGroup key={title} title={title}>
            {statements.map(renderStatement)}
          </ListGroup>
        ))}
      </StackScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1, gap: 2 },
});
