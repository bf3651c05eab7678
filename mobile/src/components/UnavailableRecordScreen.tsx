import { useNavigation } from '@react-navigation/native';
import type { Query } from '../hooks/useQuery';
import { EmptyState, type IconName, QueryView, ScrollScreen } from './ui';

interface UnavailableRecordScreenProps {
  title: string;
  /** The record's type as the user knows it, such as "event". */
  noun: string;
  icon: IconName;
  query: Query<unknown>;
}

/** The screen of a record that is still loading, failed to load or no longer exists. */
export function UnavailableRecordScreen({
  title,
  noun,
  icon,
  query,
}: UnavailableRecordScreenProps) {
  const navigation = useNavigation();

  return (
    <ScrollScreen variant="stack" title={title} leadingButton="back">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={icon}
            title={`This ${noun} no longer exists`}
            message="It was deleted, here or on another device."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
