import { useNavigation } from '@react-navigation/native';
import { formatDayAndTime } from '../../domain/dateFormat';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { CALL_DIRECTIONS } from '../callDirections';
import { useCallQuery } from '../recordQueries';
import { Card, IconTile, ListItem } from '../ui';
import { useContactName } from '../useContactName';

/** Renders nothing once the call record is deleted. Without telephony it does not open the call. */
export function SourceCallCard({ callId }: { callId: string }) {
  const navigation = useNavigation();
  const now = useNow();
  const locale = useLocale();
  const canOpenCall = usePlatform().telephony !== null;
  const { data: call } = useCallQuery(callId);
  const contactName = useContactName(call?.contact ?? null);
  if (!call) return null;

  return (
    <Card>
      <ListItem
        title={`From a call with ${contactName}`}
        subtitle={formatDayAndTime(call.startedAt, now, locale)}
        leading={<IconTile name={CALL_DIRECTIONS[call.direction].phoneIcon} />}
        showsChevron={canOpenCall}
        onPress={canOpenCall ? () => navigation.navigate('CallDetail', { callId }) : undefined}
      />
    </Card>
  );
}
