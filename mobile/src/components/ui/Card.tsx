import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

/** Where a row's text starts, by what precedes it. */
export const dividerInsets = { text: 16, icon: 52, checkbox: 56, tile: 72 } as const;

/** For rows that drop their leading icon, tile or avatar at large text sizes. */
export function useDividerInset(regularInset: number): number {
  return useTheme().isLargeText ? dividerInsets.text : regularInset;
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}

interface CardListProps extends ViewProps {
  dividerInset?: number;
}

/** A card with a divider between each two of its children. */
export function CardList({ dividerInset = dividerInsets.text, children, ...props }: CardListProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
  children: ReactNode;
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  dividerInset = dividerInsets.text,
  children,
}: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.cardBottom,
  },
}));
