import { useState } from 'react';

import { describeCloudError } from '../../../components/cloud/describeCloudError';
import { useAccount } from '../../../components/cloud/hooks/useAccount';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/MenuSheet';
import { MessageDialog } from '../../../components/MessageDialog';
import { Spinner } from '../../../components/Spinner';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';

const DELETION_MESSAGE =
  'Your sign-in and plan are removed from our server. A used trial can’t be started again. Your notebooks stay as they are. Apple will ask you to sign in once more.';
const RENEWAL_WARNING = 'This does not cancel your subscription. Cancel it in the App Store first.';
const REVOCATION_MESSAGE =
  'Apple may still list Nibfolio among your apps. You can remove it at account.apple.com, under Sign in with Apple.';

function getTitle({ isSignedIn, isExpired }) {
  if (isExpired) return 'Sign in again';
  return isSignedIn ? 'Signed in with Apple' : 'Sign in with Apple';
}

/** Sign in, and the menu with Manage subscription, Sign out and Delete account. */
export function AccountGroup() {
  const { account } = useServices();
  const { billing } = useAdapters();
  const { showOverlay, showToast } = useOverlays();
  const { isAvailable, isSignedIn, isExpired, entitlement } = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const isSubscribed = entitlement.paidPlan !== 'free';

  async function runOperation(performOperation) {
    setIsBusy(true);
    try {
      await performOperation();
    } catch (error) {
      showOverlay(MessageDialog, describeCloudError(error, entitlement));
    } finally {
      setIsBusy(false);
    }
  }

  async function deleteAccount() {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: 'Delete your account?',
      message: isSubscribed ? `${DELETION_MESSAGE}\n\n${RENEWAL_WARNING}` : DELETION_MESSAGE,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await account.deleteAccount();
    if (!result) return;
    if (result.isAuthorizationRevoked) showToast('Account deleted');
    else showOverlay(MessageDialog, { title: 'Account deleted', message: REVOCATION_MESSAGE });
  }

  function showMenu() {
    showOverlay(MenuSheet, {
      title: 'Account',
      subtitle: 'Signing out or deleting your account leaves your notebooks as they are.',
      actions: [
        isExpired && {
          label: 'Sign in with Apple',
          icon: 'apple',
          onPress: () => runOperation(account.signIn),
        },
        isSubscribed &&
          billing.canPurchase && {
            label: 'Manage subscription',
            icon: 'credit-card-outline',
            onPress: () => runOperation(account.manageSubscription),
          },
        { label: 'Sign out', icon: 'logout', onPress: () => runOperation(account.signOut) },
        {
          label: 'Delete account',
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: () => runOperation(deleteAccount),
        },
      ],
    });
  }

  if (!isAvailable) return null;
  const title = getTitle({ isSignedIn, isExpired });
  return (
    <ListGroup>
      <ListRow
        aria-label={title}
        icon="apple"
        title={title}
        detail={isExpired ? 'Your sign-in has expired' : 'Your account holds no notebook content'}
        hasChevron={!isBusy}
        disabled={isBusy}
        onPress={isSignedIn ? showMenu : () => runOperation(account.signIn)}
      >
        {isBusy && <Spinner color="text" />}
      </ListRow>
    </ListGroup>
  );
}
