import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmationSheet, TextField } from '../../components/ui';
import { emailSchema, parseInput } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../domain/formatCount';

interface EmailFormProps {
  /** The address of the expired session, whose unsynced changes are still on this phone. */
  expiredEmail: string | null;
}

export function EmailForm({ expiredEmail }: EmailFormProps) {
  const { account } = useServices();
  const navigation = useNavigation();
  const [typedEmail, setTypedEmail] = useState(expiredEmail ?? '');
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  const submission = useAction(
    async ({ isLossAccepted }: { isLossAccepted: boolean }) => {
      const email = parseInput(emailSchema, typedEmail);
      const isOtherAccount = expiredEmail !== null && email !== expiredEmail;
      const lostCount =
        isOtherAccount && !isLossAccepted ? await account.countUnsyncedChanges() : 0;
      setIsWarningVisible(lostCount > 0);
      if (lostCount > 0) return setUnsyncedCount(lostCount);

      await account.requestCode(email);
      navigation.navigate('CodeEntry', { email });
    },
    { errorDisplay: 'inline' },
  );
  const submitEmail = () => void submission.run({ isLossAccepted: false });

  return (
    <>
      <TextField
        label="Your email"
        icon="email-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typedEmail}
        error={submission.errorMessage}
        onChangeText={(text) => {
          setTypedEmail(text);
          submission.clearError();
        }}
        onSubmitEditing={submitEmail}
      />
      <Button label="Email me a code" isLoading={submission.isPending} onPress={submitEmail} />
      <ConfirmationSheet
        isVisible={isWarningVisible}
        icon="cloud-alert-outline"
        title="Switch account?"
        message={`${formatCount(unsyncedCount, 'change')} made as ${expiredEmail} will be lost if you sign in with another address.`}
        confirmLabel="Switch anyway"
        onConfirm={() => void submission.run({ isLossAccepted: true })}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  );
}
