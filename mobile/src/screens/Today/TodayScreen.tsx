import { QueryView, ScrollScreen } from '../../components/ui';
import { usePlatform } from '../../hooks/usePlatform';
import { ProcessingBadge } from './ProcessingBadge';
import { SetupBanner } from './SetupBanner';
import { TodayHeading } from './TodayHeading';
import { TodaySections } from './TodaySections';
import { useTodayQuery } from './useTodayQuery';

export function TodayScreen() {
  const { telephony } = usePlatform();
  const query = useTodayQuery();
  return (
    <ScrollScreen
      isRefreshable
      variant="tab"
      title="Today"
      heading={
        <TodayHeading badge={telephony && query.data && <ProcessingBadge {...query.data} />} />
      }
    >
      <SetupBanner />
      <QueryView query={query}>{(data) => <TodaySections {...data} />}</QueryView>
    </ScrollScreen>
  );
}
