import { StyleSheet } from 'react-native';
import {
  CardSegment,
  dividerInsets,
  EmptyState,
  ListScreen,
  Text,
  useDividerInset,
} from '../../components/ui';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { ExcludedNumberItem } from './ExcludedNumberItem';
import { ExclusionForm } from './ExclusionForm';

export function ExcludedNumbersScreen() {
  const dividerInset = useDividerInset(dividerInsets.tile);
  const newestFirst = [...useSettings().excludedNumbers].reverse();
  return (
    <ListScreen
      showsSyncBanner
      variant="stack"
      title="Excluded numbers"
      header={
        <>
          <Text variant="paragraph" color="textSecondary" style={styles.introduction}>
            Calls with these numbers are never uploaded or analyzed.
          </Text>
          <ExclusionForm />
        </>
      }
      data={newestFirst}
      keyExtractor={(phoneNumber) => phoneNumber}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === newestFirst.length - 1}
          dividerInset={dividerInset}
        >
          <ExcludedNumberItem phoneNumber={item} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="phone-off"
          title="No excluded numbers"
          message="Add family, your doctor or anyone else you’d like to keep private."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: spacing.xs } });
