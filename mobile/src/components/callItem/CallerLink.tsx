import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Call, WithContact } from '../../domain/records';
import { usePlatform } from '../../hooks/usePlatform';
import { sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { useContactName } from '../useContactName';

export function CallerLink({ call }: { call: WithContact<Call> }) {
  const navigation = useNavigation();
  const contactName = useContactName(call.contact);
  if (usePlatform().telephony === null) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
      style={styles.link}
    >
      <Icon name="phone-outline" size={20} color="primaryText" />
      <Text weight="semibold" color="primaryText" style={styles.text}>
        Call with {contactName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
