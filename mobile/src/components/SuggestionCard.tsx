import { useState } from 'react';
import { getItemTime } from '../domain/merge/proposals';
import {
  correctItemTime,
  isSuggestionPending,
  type TimeCorrection,
} from '../domain/merge/suggestions';
import type { Call, CallItem, WithContact } from '../domain/records';
import { getAllDayTime } from '../domain/schedule';
import { useNow } from '../hooks/useNow';
import { useTheme } from '../theme';
import { CallerLink } from './callItem/CallerLink';
import { CallItemCard } from './callItem/CallItemCard';
import { SuggestionButtons } from './callItem/SuggestionButtons';
import { TimeCorrectionFields } from './callItem/TimeCorrectionFields';
import { InlineWarning } from './InlineWarning';
import { Button, IconButton } from './ui';
import { useOverlapMessage } from './useOverlapMessage';

interface SuggestionCardProps {
  call: WithContact<Call>;
  item: CallItem;
  showsCaller?: boolean;
}

export function SuggestionCard({ call, item, showsCaller = false }: SuggestionCardProps) {
  const now = useNow();
  const [correction, setCorrection] = useState<TimeCorrection>();
  const correctedItem = correction ? correctItemTime(item, correction) : item;
  const isCancellation = item.kind === 'event_cancel';

  const { startAt, endAt, allDay, targetId } = correctedItem;
  const overlapMessage = useOverlapMessage(
    startAt === null || isCancellation
      ? null
      : { id: targetId ?? undefined, startAt, endAt, allDay },
  );
  const warning = isSuggestionPending(correctedItem, now)
    ? overlapMessage
    : 'This time has passed.';

  function startCorrection() {
    const time = getItemTime(item);
    setCorrection({
      at: time ?? getAllDayTime(now).toISOString(),
      allDay: time === null || item.allDay,
    });
  }

  const correctionButton = !isCancellation && !correction && (
    <CorrectionButton title={item.title} onPress={startCorrection} />
  );

  return (
    <CallItemCard item={correctedItem} action={correctionButton}>
      {showsCaller && <CallerLink call={call} />}
      {correction && (
        <TimeCorrectionFields
          label={item.kind === 'task' ? 'Due' : 'Starts'}
          correction={correction}
          onChange={setCorrection}
        />
      )}
      {warning && <InlineWarning message={warning} />}
      <SuggestionButtons item={item} correction={correction} />
    </CallItemCard>
  );
}

function CorrectionButton({ title, onPress }: { title: string; onPress(): void }) {
  const label = `Change the time of ${title}`;
  const props = { icon: 'clock-edit-outline', variant: 'tonal', onPress } as const;

  return useTheme().isLargeText ? (
    <Button label="Change time" aria-label={label} size="compact" {...props} />
  ) : (
    <IconButton label={label} {...props} />
  );
}
