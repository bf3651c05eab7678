import { useNavigation } from '@react-navigation/native';
import { formatDayAndTime } from '../../domain/dateFormat';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../theme';
import { CALL_DIRECTIONS } from '../callDirections';
import { useCallQuery } from '../recordQueries';
import { Card, IconTile, ListItem } from '../ui';

/** Renders nothing once the call record is deleted. Without telephony it does not open the call. */
export function SourceCallCard({ callId }: { callId: string }) {
  const navigation = useNavigation();
  const now = useNow();
  const locale = useLocale();
  const { isLargeText } = useTheme();
  const canOpenCall = usePlatform().telephony !== null;
  const { data: call } = useCallQuery(callId);
  if (!call) return null;

  return (
    <Card>
      <ListItem
        title={`From an ${call.direction} call`}
        subtitle={formatDayAndTime(call.startedAt, now, locale)}
        leading={!isLargeText && <IconTile name={CALL_DIRECTIONS[call.direction].phoneIcon} />}
        showsChevron={canOpenCall}
        onPress={canOpenCall ? () => navigation.navigate('CallDetail', { callId }) : undefined}
      />
    </Card>
  );
}
