import { Children, Fragment, type ReactNode } from 'react';
import { type ColorName, useTheme } from '../theme';
import { Text } from './ui';

interface MetadataTextProps {
  /** Each child is one value. Null and false children are left out. */
  children: ReactNode;
  color?: ColorName;
}

/** Separates values with dots, or stacks them at large text sizes. */
export function MetadataText({ children, color = 'textSecondary' }: MetadataTextProps) {
  const separator = useTheme().isLargeText ? '\n' : ' · ';
  const values = Children.toArray(children);
  if (values.length === 0) return null;

  return (
    <Text weight="regular" color={color}>
      {values.map((value, index) => (
        <Fragment key={index}>
          {index > 0 && separator}
          {value}
        </Fragment>
      ))}
    </Text>
  );
}
