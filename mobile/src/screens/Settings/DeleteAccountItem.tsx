import { useState } from 'react';
import {
  ConfirmationSheet,
  hideToast,
  Icon,
  ListItem,
  showToast,
  TextField,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountItem() {
  const { account } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [typedWord, setTypedWord] = useState('');

  const deletion = useAction(
    async () => {
      await account.deleteAccount();
      showToast({ message: 'Your account was deleted' });
    },
    { errorDisplay: 'inline' },
  );

  function openSheet() {
    hideToast();
    deletion.clearError();
    setTypedWord('');
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListItem
        leading={<Icon name="trash-can-outline" color="error" />}
        title="Delete account"
        titleColor="error"
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon="trash-can-outline"
        title="Delete your account?"
        message="Your events, tasks and call summaries will be erased for good. Recordings on your phone stay where they are."
        confirmLabel="Delete account"
        cancelLabel="Keep my account"
        isConfirmDisabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
        isPending={deletion.isPending}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.run}
        onCancel={() => setIsSheetVisible(false)}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          weight="bold"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={typedWord}
          onChangeText={setTypedWord}
        />
      </ConfirmationSheet>
    </>
  );
}
