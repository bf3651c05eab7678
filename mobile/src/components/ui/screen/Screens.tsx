import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../../theme';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenProps } from './types';

export function ScrollScreen({ children, ...screen }: ScreenProps & { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <ScreenFrame
      {...screen}
      renderContent={(scrollProps, header) => (
        <ScrollView ref={scrollView} {...scrollProps}>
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
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  return (
    <ScreenFrame
      {...screen}
      renderContent={(scrollProps, screenHeader) => (
        <FlatList
          ref={list}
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
