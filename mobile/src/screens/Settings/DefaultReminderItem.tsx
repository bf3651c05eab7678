import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Icon, ListItem } from '../../components/ui';
import { formatMinutes } from '../../domain/dateFormat';
import { REMINDER_OFFSETS_MIN } from '../../domain/schedule';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { SettingItem } from './SettingItem';
import { useSettingsUpdate } from './useSettingsUpdate';

function formatReminder(offsetMin: number | null): string {
  return offsetMin === null ? 'None' : `${formatMinutes(offsetMin)} before`;
}

export function DefaultReminderItem() {
  const { defaultReminderMin } = useSettings();
  const updateSettings = useSettingsUpdate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function selectOffset(offsetMin: number | null) {
    if (await updateSettings({ defaultReminderMin: offsetMin })) setIsSheetVisible(false);
  }

  return (
    <>
      <SettingItem
        icon="bell-outline"
        title="Default reminder"
        value={formatReminder(defaultReminderMin)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Default reminder"
        message="For new appointments."
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label="Default reminder" style={styles.options}>
          {REMINDER_OFFSETS_MIN.map((offsetMin) => {
            const isSelected = offsetMin === defaultReminderMin;
            return (
              <ListItem
                key={String(offsetMin)}
                role="radio"
                aria-checked={isSelected}
                haptic="light"
                title={formatReminder(offsetMin)}
                titleColor={isSelected ? 'primaryText' : 'text'}
                leading={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'primary' : 'outline'}
                  />
                }
                onPress={() => void selectOffset(offsetMin)}
              />
            );
          })}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.md } });
