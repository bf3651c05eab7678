import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, SegmentedControl, Text } from '../../components/ui';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { TextSizeSlider } from './TextSizeSlider';
import { useSettingsUpdate } from './useSettingsUpdate';

const THEME_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceCard() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const { fontScale } = useWindowDimensions();
  return (
    <Card padded style={styles.card}>
      <TextSizeSlider
        textScale={settings.textScale}
        onChange={(textScale) => updateSettings({ textScale })}
      />
      {fontScale > 1 && (
        <Text weight="regular" color="textSecondary">
          Your phone’s font size adds to this, up to 150% in all.
        </Text>
      )}
      <Text weight="semibold">Theme</Text>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
