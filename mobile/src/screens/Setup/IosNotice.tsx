import { InfoCard } from '../../components/ui';

export function IosNotice() {
  return (
    <InfoCard
      icon="information-outline"
      tone="info"
      title="Call features need Android"
      paragraphs={[
        'On iPhone, Ringnote shows your calendar and tasks only. Sign in on an Android phone to have calls analyzed, and the results appear here too.',
      ]}
    />
  );
}
