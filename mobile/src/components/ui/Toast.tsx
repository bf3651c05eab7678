import { useEffect, useRef } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBILITY_MS = 5000;

const toneIcons = {
  success: { name: 'check-circle', color: 'inverseSuccess' },
  error: { name: 'alert-circle', color: 'inverseError' },
  info: { name: 'information', color: 'inversePrimary' },
} as const;

interface ToastContent {
  message: string;
  tone?: keyof typeof toneIcons;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  Toast.show({ props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}

/** The space that the focused screen's tab bar, footer and floating button occupy. */
export const useToastInsets = create(() => ({ bottom: 0, right: 0 }));

function ToastBar({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { bottom, right } = useToastInsets();
  const safeArea = useSafeAreaInsets();
  const position = {
    paddingBottom: Math.max(bottom, safeArea.bottom) + spacing.md,
    paddingRight: right + spacing.xl,
  };
  return (
    <View style={[styles.container, position]}>
      <View style={styles.bar}>
        {!isLargeText && <Icon {...toneIcons[tone]} />}
        <Text weight="semibold" color="onInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="bold" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  bar: ({ isVisible, props }) => isVisible && <ToastBar {...props} />,
};

/**
 * The host mounted last shows the toasts. A sheet is a separate native window, so it mounts its
 * own, which passes a visible toast on to the next host when the sheet closes.
 */
export function ToastHost() {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : 200;
  const visibleToast = useRef<ToastShowParams | null>(null);

  useEffect(
    () => () => {
      if (visibleToast.current) Toast.show(visibleToast.current);
    },
    [],
  );

  return (
    // The library avoids the keyboard on iOS only.
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={styles.area}>
        <Toast
          config={toastConfig}
          type="bar"
          position="bottom"
          bottomOffset={0}
          avoidKeyboard={false}
          visibilityTime={VISIBILITY_MS}
          animationConfig={{ type: 'timing', duration }}
          onShow={(toast) => (visibleToast.current = toast)}
          onHide={() => (visibleToast.current = null)}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  container: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingLeft: spacing.xl,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: sizes.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.toast,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.tabBar,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, justifyContent: 'center' },
}));
