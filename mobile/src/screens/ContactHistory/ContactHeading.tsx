import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Banner, Button, showToast, Text } from '../../components/ui';
import { useContactName } from '../../components/useContactName';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import type { Contact } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { spacing, useTheme } from '../../theme';
import { ContactNameSheet } from './ContactNameSheet';

export function ContactHeading({ contact }: { contact: Contact }) {
  const { settings } = useServices();
  const { phoneRegion } = useLocale();
  const { isLargeText } = useTheme();
  const name = useContactName(contact);
  const [isRenaming, setIsRenaming] = useState(false);
  const { displayName, phoneE164 } = contact;
  const isExcluded = useSettings().excludedNumbers.includes(phoneE164);

  const toggleExclusion = useAction(async () => {
    await (isExcluded ? settings.includeNumber(phoneE164) : settings.excludeNumber(phoneE164));
    if (isExcluded) showToast({ message: 'New calls will be analyzed' });
  });

  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <Avatar name={displayName} size={72} />
        <Text
          role="heading"
          variant={isLargeText ? 'subtitle' : 'title'}
          align="center"
          style={styles.name}
        >
          {name}
        </Text>
        {displayName !== null && (
          <Text selectable weight="regular" color="textSecondary" align="center">
            {formatPhoneNumber(phoneE164, phoneRegion)}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          label={displayName === null ? 'Add a name' : 'Rename'}
          icon="pencil-outline"
          variant="tonal"
          size="compact"
          shape="pill"
          style={isLargeText && styles.wideButton}
          onPress={() => setIsRenaming(true)}
        />
        <Button
          label={isExcluded ? 'Include' : 'Exclude'}
          aria-label={isExcluded ? 'Include in analysis' : 'Exclude from analysis'}
          icon={isExcluded ? 'phone-check-outline' : 'phone-off-outline'}
          variant="tonal"
          size="compact"
          shape="pill"
          style={isLargeText && styles.wideButton}
          haptic="light"
          onPress={toggleExclusion.run}
        />
      </View>
      {isExcluded && (
        <Banner
          tone="neutral"
          icon="phone-off-outline"
          title="Excluded from analysis"
          message="Calls with this number are never uploaded."
        />
      )}
      <ContactNameSheet
        contact={contact}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  wideButton: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
