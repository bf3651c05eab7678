import { useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance, Icon, Text, useToastPosition } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { EmailForm } from './EmailForm';
import { ExampleCard } from './ExampleCard';
import { WelcomeHero } from './WelcomeHero';

/** In a shorter window, the example would push the form off the screen. */
const MIN_HEIGHT_FOR_EXAMPLE = 740;

const firstVisitTexts = {
  title: 'Hang up.\nIt’s already noted.',
  message: 'Your calls become appointments and tasks, with no typing.',
};

const expiredSessionTexts = {
  title: 'Please sign in again.',
  message: 'Your session has ended. Your changes are safe on this phone.',
};

export function WelcomeScreen() {
  const styles = useStyles();
  const session = useSession();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const paddingBottom = safeArea.bottom + spacing.lg;
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  useToastPosition({ bottom: 0, right: 0 });

  const expiredEmail = session.status === 'expired' ? session.email : null;
  const showsExample = !expiredEmail && !isLargeText && height >= MIN_HEIGHT_FOR_EXAMPLE;

  // The form is last, so this keeps its error and its button above the keyboard.
  function revealForm() {
    if (Keyboard.isVisible()) scrollView.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.md)}
        onLayout={revealForm}
        onContentSizeChange={revealForm}
      >
        <WelcomeHero
          {...(expiredEmail ? expiredSessionTexts : firstVisitTexts)}
          isOverlapped={showsExample}
        />
        {showsExample && (
          <Entrance style={styles.column}>
            <ExampleCard />
          </Entrance>
        )}
        <View
          style={[styles.column, styles.form, showsExample && styles.bottomForm, { paddingBottom }]}
        >
          <EmailForm expiredEmail={expiredEmail} />
          <View style={styles.assurance}>
            {!isLargeText && <Icon name="shield-check-outline" size={22} color="textSecondary" />}
            <Text
              weight="regular"
              color="textSecondary"
              align="center"
              style={styles.assuranceText}
            >
              No password. No ads. No&nbsp;tracking.
            </Text>
          </View>
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarCover, { height: safeArea.top }]} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.gradientStart,
  },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  form: { gap: spacing.md, paddingTop: isLargeText ? spacing.md : spacing.xxl },
  bottomForm: { marginTop: 'auto' },
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: isLargeText ? 0 : spacing.sm,
  },
  assuranceText: { flexShrink: 1 },
}));
