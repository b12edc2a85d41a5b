import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { RETENTION_STATEMENT } from '../cloud/cloudMessages';
import { useAccount } from '../cloud/hooks/useAccount';
import { MessageDialog } from '../MessageDialog';
import { Touchable } from '../Touchable';

const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
const PRIVACY_NOTICE = {
  title: 'Privacy',
  message: `Your account holds your plan and credits, and no notebook content. Before anything is sent, you see it and decide. ${RETENTION_STATEMENT}`,
};

function FooterLink({ label, isBusy, disabled, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} disabled={disabled || isBusy} style={styles.link}>
      <AppText variant="caption" color="secondaryText" style={styles.linkText}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PaywallFooter({ operations }) {
  const { linking } = useAdapters();
  const { showOverlay } = useOverlays();
  const { isSignedIn, entitlement } = useAccount();
  const sentences = [
    !isSignedIn && 'You’ll sign in with Apple first.',
    'A subscription is charged at once and renews monthly until you cancel.',
    entitlement.canStartTrial && 'The Pro trial takes no payment and ends by itself.',
  ];
  return (
    <View>
      <AppText variant="caption" color="secondaryText" style={styles.terms}>
        {sentences.filter(Boolean).join(' ')}
      </AppText>
      <View style={styles.links}>
        {!isSignedIn && (
          <FooterLink label="Sign in" onPress={operations.signIn} {...operations.getButtonProps('signIn')} />
        )}
        <FooterLink role="link" label="Terms" onPress={() => linking.openUrl(TERMS_URL)} />
        <FooterLink label="Privacy" onPress={() => showOverlay(MessageDialog, PRIVACY_NOTICE)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  linkText: { textDecorationLine: 'underline' },
});
