import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  CardList,
  ConfirmationSheet,
  dividerInsets,
  Icon,
  ListItem,
  showToast,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface CallActionsProps {
  callId: string;
  /** Absent when the analysis cannot run again. */
  onRerun?(): Promise<boolean>;
}

export function CallActions({ callId, onRerun }: CallActionsProps) {
  const navigation = useNavigation();
  const { calls } = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deleteCall = useAction(
    async () => {
      await calls.deleteCall(callId);
      setIsConfirmingDeletion(false);
      showToast({ message: 'Call record deleted' });
      navigation.goBack();
    },
    { errorDisplay: 'inline' },
  );

  // The call's status is at the top of the screen, usually out of view from here.
  async function rerunAnalysis() {
    const isQueued = await onRerun?.();
    if (isQueued) showToast({ message: 'Analyzing this call again', tone: 'info' });
  }

  return (
    <>
      <CardList dividerInset={dividerInsets.icon}>
        {onRerun && (
          <ListItem
            title="Re-run analysis"
            titleColor="primaryText"
            leading={<Icon name="refresh" color="primaryText" />}
            onPress={rerunAnalysis}
          />
        )}
        <ListItem
          title="Delete call record"
          titleColor="error"
          leading={<Icon name="trash-can-outline" color="error" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </CardList>
      <ConfirmationSheet
        isVisible={isConfirmingDeletion}
        icon="trash-can-outline"
        title="Delete this call record?"
        message="Its summary and quotes will be erased. Its events and tasks stay, and so does the recording on your phone."
        confirmLabel="Delete record"
        cancelLabel="Keep record"
        isPending={deleteCall.isPending}
        errorMessage={deleteCall.errorMessage}
        onConfirm={deleteCall.run}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
