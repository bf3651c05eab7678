import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, showToast, TextField } from '../../components/ui';
import { formatPhoneNumber, parseTypedPhoneNumber } from '../../domain/phoneNumber';
import { UserFacingError } from '../../domain/userFacingError';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';

export function ExclusionForm() {
  const { settings } = useServices();
  const { excludedNumbers } = useSettings();
  const { phoneRegion } = useLocale();
  const [typedNumber, setTypedNumber] = useState('');

  const exclusion = useAction(
    async () => {
      const phoneNumber = parseTypedPhoneNumber(typedNumber, phoneRegion);
      const formattedNumber = formatPhoneNumber(phoneNumber, phoneRegion);
      if (excludedNumbers.includes(phoneNumber)) {
        throw new UserFacingError(`${formattedNumber} is already excluded.`);
      }
      await settings.excludeNumber(phoneNumber);
      setTypedNumber('');
      showToast({ message: 'Number excluded' });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Card padded style={styles.card}>
      <TextField
        label="Phone number"
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
        value={typedNumber}
        error={exclusion.errorMessage}
        onChangeText={(text) => {
          setTypedNumber(text);
          exclusion.clearError();
        }}
        onSubmitEditing={() => void exclusion.run()}
      />
      <Button
        label="Exclude number"
        haptic="medium"
        isLoading={exclusion.isPending}
        onPress={exclusion.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
