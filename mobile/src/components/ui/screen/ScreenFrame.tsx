import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles, sizes, spacing, useTheme } from '../../../theme';
import { BackgroundFade } from '../Gradient';
import { SyncBanner } from '../SyncBanner';
import { AppBar } from './AppBar';
import { ScreenHeading } from './ScreenHeading';
import type { ScreenProps } from './types';
import { useTabBarLayout } from './useTabBarLayout';
import { useToastPosition } from './useToastPosition';

const COLLAPSE_OFFSET = 24;

interface ScreenFrameProps extends ScreenProps {
  /** Renders the scrollable view with `scrollProps`, and `header` at the start of its content. */
  renderContent(scrollProps: ScrollViewProps, header: ReactNode): ReactNode;
}

export function ScreenFrame({ renderContent, ...screen }: ScreenFrameProps) {
  const { variant, footer, floatingButton, showsSyncBanner = variant !== 'stack' } = screen;
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const safeArea = useSafeAreaInsets();
  const tabBar = useTabBarLayout();
  const refresh = useAction(useServices().sync.syncNow);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = variant === 'tab' ? tabBar.top : safeArea.bottom;
  const floatingButtonSpace = floatingButton ? sizes.floatingButton + spacing.md : 0;
  const toastBottom = footer ? footerHeight : bottomInset;
  // Large text does not fit beside the floating button, so the toast goes above it.
  useToastPosition(
    isLargeText
      ? { bottom: toastBottom + floatingButtonSpace, right: 0 }
      : { bottom: toastBottom, right: floatingButtonSpace },
  );

  const paddingBottom = (footer ? 0 : bottomInset) + floatingButtonSpace + spacing.xl;
  const scrollProps: ScrollViewProps = {
    contentContainerStyle: [
      styles.column,
      styles.content,
      variant === 'stack' && !screen.heading && styles.contentBelowBar,
      { paddingBottom },
    ],
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
    refreshControl: screen.isRefreshable ? (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={() => void refresh.run()}
        progressViewOffset={safeArea.top}
        progressBackgroundColor={colors.surface}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ) : undefined,
  };

  return (
    // An edge-to-edge window is not resized for the keyboard, so Android needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: safeArea.left, paddingRight: safeArea.right }]}
    >
      <AppBar {...screen} isCollapsed={isCollapsed} />
      {renderContent(
        scrollProps,
        <>
          <ScreenHeading {...screen} />
          {showsSyncBanner && <SyncBanner />}
        </>,
      )}
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.column, styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          <View style={styles.footerFade}>
            <BackgroundFade fadeFraction={1} />
          </View>
          {footer}
        </View>
      ) : null}
      {floatingButton ? (
        <View style={[styles.floatingButton, { bottom: bottomInset + spacing.md }]}>
          {floatingButton}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  content: { flexGrow: 1 },
  contentBelowBar: { paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
  footerFade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
  floatingButton: { position: 'absolute', right: spacing.xl },
}));
