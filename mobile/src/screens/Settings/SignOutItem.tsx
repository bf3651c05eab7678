import { useState } from 'react';
import { ConfirmationSheet, hideToast, Icon, ListItem } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../domain/formatCount';

export function SignOutItem() {
  const { account } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const signOut = useAction(account.signOut, { errorDisplay: 'inline' });

  const opening = useAction(async () => {
    // An Undo that outlived the session would write to the emptied database.
    hideToast();
    signOut.clearError();
    setUnsyncedCount(await account.countUnsyncedChanges());
    setIsSheetVisible(true);
  });

  const texts =
    unsyncedCount > 0
      ? ({
          icon: 'cloud-alert-outline',
          title: `${formatCount(unsyncedCount, 'change')} not synced yet`,
          message:
            'If you sign out now, what isn’t synced is lost. Connect to the internet first to keep it.',
          confirmLabel: 'Sign out anyway',
        } as const)
      : ({
          icon: 'logout',
          title: 'Sign out?',
          message: 'Reminders stop on this phone. Everything comes back when you sign in again.',
          confirmLabel: 'Sign out',
        } as const);

  return (
    <>
      <ListItem
        leading={<Icon name="logout" color="primaryText" />}
        title="Sign out"
        titleColor="primaryText"
        onPress={opening.run}
      />
      <ConfirmationSheet
        {...texts}
        isVisible={isSheetVisible}
        isDestructive={unsyncedCount > 0}
        cancelLabel="Stay signed in"
        isPending={signOut.isPending}
        errorMessage={signOut.errorMessage}
        onConfirm={signOut.run}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
