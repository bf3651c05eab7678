import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { Entrance } from './Entrance';
import type { IconName } from './Icon';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  children?: ReactNode;
}

export function EmptyState({ title, message, action, children, ...illustration }: EmptyStateProps) {
  const { isLargeText } = useTheme();
  return (
    <Entrance style={styles.container}>
      <Illustration {...illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant={isLargeText ? 'subtitle' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="paragraph" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tonal" {...action} />}
      {children}
    </Entrance>
  );
}

interface ErrorStateProps {
  message?: string;
  onRetry(): void;
}

export function ErrorState({
  message = 'Your data is safe. Try loading it again.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn’t load"
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
