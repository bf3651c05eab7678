import { useNavigation } from '@react-navigation/native';
import { useCallQuery } from '../../components/recordQueries';
import { Button, IconButton, ScrollScreen, SyncBanner } from '../../components/ui';
import { UnavailableRecordScreen } from '../../components/UnavailableRecordScreen';
import { useContactName } from '../../components/useContactName';
import type { Call, WithContact } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useUploadConditions } from '../../hooks/useUploadConditions';
import type { RootScreenProps } from '../../navigation/routes';
import { CallActions } from './CallActions';
import { CallHeading } from './CallHeading';
import { CallItemList } from './CallItemList';
import { getCallNotice } from './callNotice';
import { CallNoticeCard } from './CallNoticeCard';
import { SummaryCard } from './SummaryCard';

export function CallDetailScreen({ route }: RootScreenProps<'CallDetail'>) {
  const query = useCallQuery(route.params.callId);

  if (!query.data) {
    return (
      <UnavailableRecordScreen title="Call" noun="call" icon="phone-remove-outline" query={query} />
    );
  }
  return <CallDetail call={query.data} />;
}

function CallDetail({ call }: { call: WithContact<Call> }) {
  const { calls } = useServices();
  const uploadConditions = useUploadConditions();
  const { excludedNumbers } = useSettings();
  const contactName = useContactName(call.contact);
  const { data: hasRecording } = useQuery({
    key: ['hasRecording', call.id],
    topics: ['calls'],
    load: () => calls.hasRecording(call.id),
  });
  const analyzeAgain = useAction(() => calls.analyzeAgain(call.id));

  const { contact } = call;
  const isNumberExcluded = contact !== null && excludedNumbers.includes(contact.phoneE164);
  const notice = getCallNotice(call, {
    ...uploadConditions,
    isNumberExcluded,
    hasRecording: hasRecording ?? call.localFileUri !== null,
  });
  const canRerun = call.status === 'done' && hasRecording === true && !isNumberExcluded;

  return (
    <ScrollScreen
      variant="hero"
      title={contactName}
      heading={<CallHeading call={call} />}
      actions={(isCollapsed) =>
        contact && <HistoryButton contactId={contact.id} isCompact={isCollapsed} />
      }
      isRefreshable
      showsSyncBanner={false}
    >
      {notice && (
        <CallNoticeCard
          call={call}
          notice={notice}
          isRetrying={analyzeAgain.isPending}
          onRetry={analyzeAgain.run}
        />
      )}
      <SummaryCard call={call} />
      {!notice && <SyncBanner />}
      <CallItemList call={call} />
      <CallActions callId={call.id} onRerun={canRerun ? analyzeAgain.run : undefined} />
    </ScrollScreen>
  );
}

function HistoryButton({ contactId, isCompact }: { contactId: string; isCompact: boolean }) {
  const navigation = useNavigation();
  const props = {
    label: 'History',
    icon: 'history',
    variant: 'onGradient',
    onPress: () => navigation.navigate('ContactHistory', { contactId }),
  } as const;

  return isCompact ? <IconButton {...props} /> : <Button {...props} size="compact" shape="pill" />;
}
