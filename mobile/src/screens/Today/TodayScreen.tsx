import { QueryView, ScrollScreen } from '../../components/ui';
import { usePlatform } from '../../hooks/usePlatform';
import { SetupBanner } from './SetupBanner';
import { TodayHeading } from './TodayHeading';
import { TodaySections } from './TodaySections';
import { useTodayQuery } from './useTodayQuery';

export function TodayScreen() {
  const { telephony } = usePlatform();
  const query = useTodayQuery();
  const processingCount = telephony && query.data ? query.data.processingCount : 0;
  return (
    <ScrollScreen
      isRefreshable
      variant="tab"
      title="Today"
      heading={<TodayHeading processingCount={processingCount} />}
    >
      <SetupBanner />
      <QueryView query={query}>{(data) => <TodaySections {...data} />}</QueryView>
    </ScrollScreen>
  );
}
