import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CallItem } from '../../domain/records';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { MetadataText } from '../MetadataText';
import { Badge, Card, Icon, Text, Touchable } from '../ui';
import { CallItemSchedule } from './CallItemSchedule';
import { describeOutcome, explainOutcome, getItemNoun } from './callItemText';

const NOUN_LABELS = { event: 'Event', task: 'Task' };

interface CallItemCardProps {
  item: CallItem;
  /** A button beside the title and time, or below them at large text sizes. */
  action?: ReactNode;
  /** Shown below the quote. */
  children?: ReactNode;
}

/** Shows what the analysis found, the words that it came from, and its outcome. */
export function CallItemCard({ item, action, children }: CallItemCardProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();

  return (
    <Card padded style={styles.card}>
      <View style={styles.header}>
        <Badge {...describeOutcome(item)} />
        <TargetLink item={item} />
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          <Text variant={isLargeText ? 'body' : 'subtitle'} weight="bold">
            {item.title}
          </Text>
          <CallItemSchedule item={item} />
          <MetadataText>{explainOutcome(item)}</MetadataText>
        </View>
        {action}
      </View>
      {item.rawText !== '' && (
        <View style={styles.quote}>
          <Text weight="italic" color="textSecondary">
            “{item.rawText}”
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}

function TargetLink({ item }: { item: CallItem }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const noun = getItemNoun(item);
  const { targetId } = item;
  const label = <MetadataText>{NOUN_LABELS[noun]}</MetadataText>;
  if (targetId === null || item.outcome === 'rejected') return label;

  const openTarget = () =>
    noun === 'task'
      ? navigation.navigate('TaskEditor', { taskId: targetId })
      : navigation.navigate('EventEditor', { eventId: targetId });

  return (
    <Touchable aria-label={`Open ${noun} ${item.title}`} onPress={openTarget} style={styles.link}>
      {label}
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  body: isLargeText ? { gap: spacing.sm } : { flexDirection: 'row', gap: spacing.sm },
  details: isLargeText ? {} : { flex: 1 },
  quote: { borderLeftWidth: 3, borderLeftColor: colors.quoteBar, paddingLeft: spacing.md },
}));
