import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../theme';

/** The distances from the screen's bottom edge to the floating tab bar's bottom and top. */
export function useTabBarLayout() {
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return { bottom, top: bottom + sizes.tabBar };
}
