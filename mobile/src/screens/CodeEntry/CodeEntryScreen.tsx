import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmailAddress } from '../../components/EmailAddress';
import {
  Button,
  FieldError,
  IconTile,
  ScrollScreen,
  showToast,
  Text,
  triggerHaptic,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { sizes, spacing, useTheme } from '../../theme';
import { CODE_LENGTH, CodeField } from './CodeField';

const TITLE = 'Check your email';

function CodeEntryHeading({ email }: { email: string }) {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.heading}>
      {!isLargeText && (
        <View style={styles.icon}>
          <IconTile name="email-fast-outline" shape="circle" size={72} />
        </View>
      )}
      <Text role="heading" variant="headline" align="center">
        {TITLE}
      </Text>
      <View>
        <Text variant="paragraph" color="textSecondary" align="center">
          Enter the 6-digit code we sent to
        </Text>
        <EmailAddress email={email} align="center" />
      </View>
    </View>
  );
}

export function CodeEntryScreen({ route }: RootScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { account } = useServices();
  const [code, setCode] = useState('');
  const verification = useAction(account.verifyCode, { errorDisplay: 'inline' });

  async function verifyCode(completeCode: string) {
    if (!(await verification.run(email, completeCode))) triggerHaptic('error');
  }

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    verification.clearError();
    if (newCode.length === CODE_LENGTH) void verifyCode(newCode);
  }

  const resending = useAction(async () => {
    await account.requestCode(email);
    changeCode('');
    showToast({ message: 'We sent you a new code' });
  });

  return (
    <ScrollScreen variant="stack" title={TITLE} heading={<CodeEntryHeading email={email} />}>
      <CodeField code={code} isInvalid={verification.errorMessage !== null} onChange={changeCode} />
      <FieldError message={verification.errorMessage} />
      {code.length === CODE_LENGTH ? (
        <Button
          label="Sign in"
          isLoading={verification.isPending}
          onPress={() => void verifyCode(code)}
        />
      ) : (
        <Text weight="regular" color="textSecondary" align="center" style={styles.hint}>
          The code works for 10 minutes.
        </Text>
      )}
      <Button
        label="Send a new code"
        variant="text"
        size="compact"
        isLoading={resending.isPending}
        onPress={resending.run}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: sizes.touchTarget, paddingBottom: spacing.md },
  icon: { alignItems: 'center', paddingBottom: spacing.sm },
  hint: { paddingTop: spacing.sm },
});
