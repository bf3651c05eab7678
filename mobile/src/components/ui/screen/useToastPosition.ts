import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToastInsets } from '../Toast';

/**
 * Keeps toasts clear of the focused screen's controls. Nothing is reset on blur, because one tab's
 * blur can follow the next tab's focus.
 */
export function useToastPosition({ bottom, right }: { bottom: number; right: number }): void {
  useFocusEffect(useCallback(() => useToastInsets.setState({ bottom, right }), [bottom, right]));
}
