import { trigger } from 'react-native-haptic-feedback';

const feedbackTypes = {
  light: 'impactLight',
  medium: 'impactMedium',
  error: 'notificationError',
} as const;

export type Haptic = keyof typeof feedbackTypes;

export function triggerHaptic(haptic: Haptic): void {
  trigger(feedbackTypes[haptic]);
}
