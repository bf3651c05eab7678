import { useTheme } from '../theme';
import { Card, type IconName, IconTile, ListItem } from './ui';

interface EmptyCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of one section of a screen. */
export function EmptyCard({ icon, title, message }: EmptyCardProps) {
  const { isLargeText } = useTheme();

  return (
    <Card>
      <ListItem
        title={title}
        subtitle={message}
        leading={!isLargeText && <IconTile name={icon} />}
      />
    </Card>
  );
}
