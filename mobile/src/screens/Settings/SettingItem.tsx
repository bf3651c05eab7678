import { IconTile, ListItem, type IconName } from '../../components/ui';
import { useTheme } from '../../theme';

interface SettingItemProps {
  icon: IconName;
  title: string;
  value: string | undefined;
  onPress(): void;
}

export function SettingItem({ icon, title, value, onPress }: SettingItemProps) {
  const { isLargeText } = useTheme();
  return (
    <ListItem
      showsChevron
      leading={!isLargeText && <IconTile name={icon} />}
      title={title}
      subtitle={value}
      onPress={onPress}
    />
  );
}
