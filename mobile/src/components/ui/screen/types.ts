import type { ReactNode } from 'react';

export interface ScreenProps {
  title: string;
  /**
   * - `tab`: a large title that collapses into a bar, and room for the tab bar.
   * - `stack`: a bar with a back button.
   * - `hero`: like `stack`, with `heading` on the gradient and the first card overlapping it.
   */
  variant: 'tab' | 'stack' | 'hero';
  /** Scrolls with the content, in place of the title. The bar shows the title once it collapses. */
  heading?: ReactNode;
  leadingButton?: 'back' | 'close' | 'none';
  actions?: ReactNode | ((isCollapsed: boolean) => ReactNode);
  /** Pulling the content down runs a sync. */
  isRefreshable?: boolean;
  /** Defaults to true, except for the `stack` variant. */
  showsSyncBanner?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}
