import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { ToastHost } from './Toast';

const ENTRANCE_OFFSET = 160;
const DISMISS_OFFSET = 80;

export interface BottomSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** Focus a field here. `autoFocus` runs before Android lets the sheet's window open the keyboard. */
  onShow?(): void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

/** Closes by Android's back button, a press on the scrim, or a drag on its handle. */
export function BottomSheet({ isVisible, onShow, ...props }: BottomSheetProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      visible={isVisible}
      onShow={onShow}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        {/* An edge-to-edge window is not resized for the keyboard, so Android needs padding too. */}
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={props.onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: Omit<BottomSheetProps, 'isVisible' | 'onShow'>) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const safeArea = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, canceled }) => {
      offset.set(withTiming(0));
      if (!canceled && translationY > DISMISS_OFFSET) onClose();
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { marginTop: safeArea.top + spacing.lg, paddingBottom: safeArea.bottom },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {icon && !isLargeText && <IconTile name={icon} tone={tone} shape="circle" size={64} />}
          <Text
            role="heading"
            variant={isLargeText ? 'subtitle' : 'title'}
            align="center"
            style={styles.headerText}
          >
            {title}
          </Text>
          {message ? (
            <Text
              variant="paragraph"
              color="textSecondary"
              align="center"
              style={styles.headerText}
            >
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { height: spacing.xxxl, paddingTop: spacing.md, alignItems: 'center' },
  handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  headerText: { alignSelf: 'stretch' },
}));
