import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type Tone } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface InfoCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  paragraphs: string[];
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function InfoCard({ icon, tone, title, paragraphs, action }: InfoCardProps) {
  const { isLargeText } = useTheme();
  return (
    <Card padded style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconTile name={icon} tone={tone} />}
        <Text role="heading" variant="subtitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="paragraph" color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {action && <Button variant="tonal" size="compact" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { marginTop: spacing.xs },
});
