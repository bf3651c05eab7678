import { StyleSheet } from 'react-native';
import {
  Button,
  CardList,
  dividerInsets,
  QueryView,
  ScrollScreen,
  Text,
  useDividerInset,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useServices } from '../../hooks/useServices';
import { useSetupStatus } from '../../hooks/useSetupStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CallGuidance } from './CallGuidance';
import { IosNotice } from './IosNotice';
import { PermissionItem } from './PermissionItem';
import { SetupProgressBar } from './SetupProgressBar';

function SetupChecklist({ onImport }: { onImport?(): void }) {
  const { telephony } = usePlatform();
  const dividerInset = useDividerInset(dividerInsets.tile);
  const query = useSetupStatus();
  return (
    <QueryView query={query}>
      {({ requiredPermissions, missingPermissions, ...status }) => (
        <>
          {telephony && (
            <SetupProgressBar
              stepCount={requiredPermissions.length}
              doneCount={requiredPermissions.length - missingPermissions.length}
            />
          )}
          <CardList dividerInset={dividerInset}>
            {requiredPermissions.map((name) => (
              <PermissionItem
                key={name}
                name={name}
                isGranted={status.permissions[name]}
                onPromptClosed={query.retry}
              />
            ))}
          </CardList>
          {telephony ? (
            <CallGuidance telephony={telephony} status={status} onImport={onImport} />
          ) : (
            <IosNotice />
          )}
        </>
      )}
    </QueryView>
  );
}

/** The checklist after sign-in. */
export function InitialSetupScreen() {
  const finishing = useAction(useServices().account.finishSetup);
  const isComplete = useSetupStatus().data?.missingPermissions.length === 0;
  const title = 'Set up Ringnote';
  return (
    <ScrollScreen
      variant="stack"
      leadingButton="none"
      title={title}
      heading={
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      }
      footer={
        <Button
          label={isComplete ? 'Continue' : 'Skip for now'}
          variant={isComplete ? 'primary' : 'tonal'}
          onPress={finishing.run}
        />
      }
    >
      <SetupChecklist />
    </ScrollScreen>
  );
}

/** The checklist as Today's banner and Settings open it. */
export function SetupScreen({ navigation }: RootScreenProps<'Setup'>) {
  return (
    <ScrollScreen variant="stack" title="Setup checklist">
      <SetupChecklist onImport={() => navigation.navigate('ImportRecording')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
