import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, ButtonRow, Card, IconTile, Spinner, Text } from '../../components/ui';
import type { Call } from '../../domain/records';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import type { CallNotice } from './callNotice';

interface CallNoticeCardProps {
  call: Call;
  notice: CallNotice;
  isRetrying: boolean;
  onRetry(): void;
}

export function CallNoticeCard({ call, notice, isRetrying, onRetry }: CallNoticeCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { telephony } = usePlatform();
  const { isLargeText } = useTheme();
  const { id: callId, contactId, direction, startedAt } = call;
  const buttons = {
    retry: { label: 'Retry', icon: 'refresh', isLoading: isRetrying, onPress: onRetry },
    setup: { label: 'Check setup', onPress: () => navigation.navigate('Setup') },
    import: {
      label: 'Import a recording',
      onPress: () =>
        navigation.navigate('ImportRecording', { callId, contactId, direction, startedAt }),
    },
    exclusions: {
      label: 'Excluded numbers',
      onPress: () => navigation.navigate('ExcludedNumbers'),
    },
  } as const;

  return (
    <Card padded style={styles.card}>
      <View style={styles.header}>
        {notice.icon && !isLargeText && <IconTile name={notice.icon} tone={notice.tone} />}
        {!notice.icon && (
          <View style={styles.spinnerTile}>
            <Spinner />
          </View>
        )}
        <Text role="heading" aria-live="polite" variant="subtitle" style={styles.title}>
          {notice.title}
        </Text>
      </View>
      <Text variant="paragraph" color="textSecondary">
        {notice.message}
      </Text>
      {telephony && notice.actions.length > 0 && (
        <ButtonRow>
          {notice.actions.map((action, index) => (
            <Button
              key={action}
              size="compact"
              variant={index === 0 ? 'primary' : 'tonal'}
              {...buttons[action]}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  spinnerTile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
