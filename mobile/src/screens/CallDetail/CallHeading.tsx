import { StyleSheet, View } from 'react-native';
import { formatDirectionAndDuration } from '../../components/callDirections';
import { ContactAvatar } from '../../components/ContactAvatar';
import { MetadataText } from '../../components/MetadataText';
import { Text } from '../../components/ui';
import { useContactName } from '../../components/useContactName';
import { formatDayAndTime } from '../../domain/dateFormat';
import type { Call, WithContact } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { spacing, useTheme } from '../../theme';

export function CallHeading({ call }: { call: WithContact<Call> }) {
  const { isLargeText } = useTheme();
  const contactName = useContactName(call.contact);
  const time = formatDayAndTime(call.startedAt, useNow(), useLocale());

  return (
    <View style={styles.row}>
      <ContactAvatar contact={call.contact} size={56} variant="onGradient" />
      <View style={styles.texts}>
        <Text role="heading" variant={isLargeText ? 'subtitle' : 'title'} color="onGradient">
          {contactName}
        </Text>
        <MetadataText color="onGradient">{time}</MetadataText>
        <MetadataText color="onGradient">{formatDirectionAndDuration(call)}</MetadataText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
