import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** For a screen whose top is the gradient. It has no effect while another screen covers that one. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
