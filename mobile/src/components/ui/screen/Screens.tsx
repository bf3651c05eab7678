import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../../theme';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenProps } from './types';

export function ScrollScreen({ children, ...screen }: ScreenProps & { children: ReactNode }) {
  return (
    <ScreenFrame
      {...screen}
      renderContent={(scrollProps, header) => (
        <ScrollView {...scrollProps}>
          <View style={styles.content}>
            {header}
            {children}
          </View>
        </ScrollView>
      )}
    />
  );
}

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
>;

interface ListScreenProps<Item> extends ScreenProps, ListProps<Item> {
  /** Scrolls with the list, between the heading and the first row. */
  header?: ReactNode;
}

export function ListScreen<Item>({
  header,
  data,
  renderItem,
  keyExtractor,
  ListEmptyComponent,
  ListFooterComponent,
  onEndReached,
  ...screen
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      {...screen}
      renderContent={(scrollProps, screenHeader) => (
        <FlatList
          {...scrollProps}
          data={data}
          renderItem={renderItem}
          keyExtractor={keyExtractor}
          onEndReached={onEndReached}
          keyboardDismissMode="on-drag"
          // Android would detach a text field in the header when it is clipped, and drop its focus.
          removeClippedSubviews={false}
          ListEmptyComponent={ListEmptyComponent}
          ListFooterComponent={ListFooterComponent}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {screenHeader}
              {header}
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});
