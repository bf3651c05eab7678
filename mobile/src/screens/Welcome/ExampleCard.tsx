import { StyleSheet, View } from 'react-native';
import {
  Badge,
  CardList,
  dividerInsets,
  Icon,
  IconTile,
  ListItem,
  Text,
} from '../../components/ui';
import { sizes, spacing } from '../../theme';

/** Illustrates what the app makes of a call. */
export function ExampleCard() {
  const addedBadge = <Badge tone="success" icon="check" label="Added" />;
  return (
    <CardList
      accessible
      role="img"
      aria-label="Example: a sentence from a call becomes an appointment and a task."
      dividerInset={dividerInsets.tile}
    >
      <View style={styles.quote}>
        <View style={styles.quoteIcon}>
          <Icon name="format-quote-open" size={32} color="primary" />
        </View>
        <Text weight="italic" color="textSecondary" style={styles.quoteText}>
          Friday at two, at the café. Send me the quote by Thursday.
        </Text>
      </View>
      <ListItem
        leading={<IconTile name="calendar" />}
        title="Meet at the café"
        subtitle="Friday, 2:00 PM"
        trailing={addedBadge}
      />
      <ListItem
        leading={<IconTile name="format-list-checks" />}
        title="Send the quote"
        subtitle="Due Thursday"
        trailing={addedBadge}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  quote: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  quoteIcon: { width: sizes.tile, alignItems: 'center' },
  quoteText: { flex: 1 },
});
