import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, IconTile, ListItem, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useServices } from '../../hooks/useServices';
import type { PermissionName } from '../../platform';
import { spacing, useTheme } from '../../theme';
import { permissionDescriptions } from './permissionDescriptions';

interface PermissionItemProps {
  name: PermissionName;
  isGranted: boolean;
  /** A system prompt does not always background the app, so no foreground event may follow it. */
  onPromptClosed(): void;
}

export function PermissionItem({ name, isGranted, onPromptClosed }: PermissionItemProps) {
  const { permissions } = usePlatform();
  const services = useServices();
  const { isLargeText, textScale } = useTheme();
  const { icon, title, purpose } = permissionDescriptions[name];
  const buttonLabel = `Open settings: ${title}`;

  const prompt = useAction(async () => {
    await (isGranted ? permissions.openSettings(name) : permissions.request(name));
    onPromptClosed();
    // Calls and reminders may have been waiting for this permission.
    void services.runBackgroundSync();
  });

  const leading = !isLargeText && <IconTile name={icon} tone={isGranted ? 'primary' : 'warning'} />;
  if (isGranted) {
    return (
      <ListItem
        leading={leading}
        title={title}
        trailing={
          <View style={styles.trailing}>
            <IconButton
              icon="open-in-new"
              label={buttonLabel}
              color="textSecondary"
              onPress={prompt.run}
            />
          </View>
        }
      >
        <View style={styles.status}>
          <Icon name="check-circle" size={18 * textScale} color="success" />
          <Text color="success">Allowed</Text>
        </View>
      </ListItem>
    );
  }
  return (
    <ListItem leading={leading} title={title}>
      <Text weight="regular" color="textSecondary">
        <Text weight="semibold" color="warning">
          Off
        </Text>
        {` · ${purpose}`}
      </Text>
      <Button
        label="Open settings"
        aria-label={buttonLabel}
        size="compact"
        onPress={prompt.run}
        style={styles.button}
      />
    </ListItem>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: -spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
