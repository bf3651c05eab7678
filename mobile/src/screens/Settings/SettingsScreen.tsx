import { useNavigation } from '@react-navigation/native';
import {
  CardList,
  dividerInsets,
  IconTile,
  ListItem,
  ScrollScreen,
  Section,
  SwitchItem,
  useDividerInset,
} from '../../components/ui';
import { usePlatform } from '../../hooks/usePlatform';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { useSetupStatus, type SetupProgress } from '../../hooks/useSetupStatus';
import { useTheme } from '../../theme';
import { formatCount } from '../../domain/formatCount';
import { IosNotice } from '../Setup/IosNotice';
import { AccountEmailItem } from './AccountEmailItem';
import { AppearanceCard } from './AppearanceCard';
import { DefaultReminderItem } from './DefaultReminderItem';
import { DeleteAccountItem } from './DeleteAccountItem';
import { RecordingDirectoryItem } from './RecordingDirectoryItem';
import { SettingItem } from './SettingItem';
import { SignOutItem } from './SignOutItem';
import { useSettingsUpdate } from './useSettingsUpdate';

function formatSetupProgress({ missingPermissions }: SetupProgress): string {
  return missingPermissions.length === 0
    ? 'All allowed'
    : `${formatCount(missingPermissions.length, 'step')} left`;
}

function formatExcludedCount(count: number): string {
  return count === 0 ? 'None' : `${formatCount(count, 'number')}, never uploaded`;
}

function ReminderAndCallSection() {
  const navigation = useNavigation();
  const { telephony } = usePlatform();
  const dividerInset = useDividerInset(dividerInsets.tile);
  const { excludedNumbers } = useSettings();
  const setupStatus = useSetupStatus().data;
  return (
    <Section title={telephony ? 'Reminders and calls' : 'Reminders'}>
      <CardList dividerInset={dividerInset}>
        <DefaultReminderItem />
        {telephony && <RecordingDirectoryItem recordings={telephony.recordings} />}
        {telephony && (
          <SettingItem
            icon="phone-off-outline"
            title="Excluded numbers"
            value={formatExcludedCount(excludedNumbers.length)}
            onPress={() => navigation.navigate('ExcludedNumbers')}
          />
        )}
        <SettingItem
          icon="clipboard-check-outline"
          title="Setup checklist"
          value={setupStatus && formatSetupProgress(setupStatus)}
          onPress={() => navigation.navigate('Setup')}
        />
      </CardList>
    </Section>
  );
}

function PrivacySection() {
  const { isLargeText } = useTheme();
  const dividerInset = useDividerInset(dividerInsets.tile);
  const { showsDetailsWhenLocked } = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <Section title="Privacy">
      <CardList dividerInset={dividerInset}>
        <SwitchItem
          leading={!isLargeText && <IconTile name="cellphone-lock" />}
          title="Show details on lock screen"
          subtitle={showsDetailsWhenLocked ? 'Visible to anyone' : 'Name and counts only'}
          value={showsDetailsWhenLocked}
          onChange={(value) => updateSettings({ showsDetailsWhenLocked: value })}
        />
        <ListItem
          leading={!isLargeText && <IconTile name="shield-check-outline" tone="success" />}
          title="Your calls stay yours"
          subtitle="Audio is deleted from our server after analysis. Only you can see your summaries."
        />
      </CardList>
    </Section>
  );
}

export function SettingsScreen() {
  const { telephony } = usePlatform();
  const session = useSession();
  const dividerInset = useDividerInset(dividerInsets.icon);
  return (
    <ScrollScreen variant="tab" title="Settings">
      <AppearanceCard />
      <ReminderAndCallSection />
      {telephony ? <PrivacySection /> : <IosNotice />}
      <Section title="Account">
        <CardList dividerInset={dividerInset}>
          {session.status === 'signedIn' && <AccountEmailItem email={session.user.email} />}
          <SignOutItem />
          <DeleteAccountItem />
        </CardList>
      </Section>
    </ScrollScreen>
  );
}
