import { Avatar, IconButton, ListItem, showToast } from '../../components/ui';
import { deriveContactId } from '../../domain/ids';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';

export function ExcludedNumberItem({ phoneNumber }: { phoneNumber: string }) {
  const { settings } = useServices();
  const { isLargeText } = useTheme();
  const formattedNumber = formatPhoneNumber(phoneNumber, useLocale().phoneRegion);
  const contact = useQuery({
    key: ['contactByNumber', phoneNumber],
    topics: ['contacts'],
    load: ({ contacts }) => contacts.getContact(deriveContactId(phoneNumber)),
  }).data;
  const name = contact?.displayName ?? null;

  const restoration = useAction(() => settings.excludeNumber(phoneNumber));
  const removal = useAction(async () => {
    await settings.includeNumber(phoneNumber);
    showToast({
      message: 'No longer excluded',
      action: { label: 'Undo', onPress: restoration.run },
    });
  });

  return (
    <ListItem
      leading={!isLargeText && <Avatar name={name} />}
      title={name ?? formattedNumber}
      subtitle={name && formattedNumber}
      trailing={
        <IconButton
          icon="close"
          label={`Remove ${formattedNumber}`}
          color="textSecondary"
          onPress={removal.run}
        />
      }
    />
  );
}
