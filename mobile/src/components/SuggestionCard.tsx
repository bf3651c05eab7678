import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Call, CallItem, Instant, WithContact } from '../domain/records';
import { getAllDayTime } from '../domain/schedule';
import { useAction } from '../hooks/useAction';
import { useNow } from '../hooks/useNow';
import { usePlatform } from '../hooks/usePlatform';
import { useServices } from '../hooks/useServices';
import { sizes, spacing } from '../theme';
import { CallItemCard } from './callItem/CallItemCard';
import { getItemTime, isItemTimePast } from './callItem/callItemText';
import { DateTimeField } from './editor/DateTimeField';
import { moveEventStart } from './editor/timeEdits';
import { InlineWarning } from './InlineWarning';
import { Button, ButtonRow, Icon, IconButton, showToast, SwitchItem, Text, Touchable } from './ui';
import { useContactName } from './useContactName';
import { useOverlapMessage } from './useOverlapMessage';

interface Correction {
  at: Instant;
  allDay: boolean;
}

interface SuggestionCardProps {
  call: WithContact<Call>;
  item: CallItem;
  showsCaller?: boolean;
}

export function SuggestionCard({ call, item, showsCaller = false }: SuggestionCardProps) {
  const { callItems } = useServices();
  const now = useNow();
  const [correction, setCorrection] = useState<Correction>();

  const shownItem = correction ? applyCorrection(item, correction) : item;
  const isCancellation = item.kind === 'event_cancel';
  const changesEvent = item.targetId !== null && item.kind !== 'task';
  const acceptLabel = changesEvent ? 'Apply' : 'Add';
  const overlapMessage = useOverlapMessage(
    item.kind === 'task' || isCancellation || shownItem.startAt === null
      ? null
      : { ...shownItem, id: item.targetId ?? undefined, startAt: shownItem.startAt },
  );
  const warning = isItemTimePast(shownItem, now) ? 'This time has passed.' : overlapMessage;

  const accept = useAction(async () => {
    await callItems.acceptSuggestion(call.id, item.id, correction);
    const subject = item.kind === 'task' ? 'Task' : 'Event';
    showToast({ message: `${subject} ${changesEvent ? 'updated' : 'added'}`, tone: 'success' });
  });
  const dismiss = useAction(() => callItems.dismissSuggestion(call.id, item.id));

  function startCorrection() {
    const time = getItemTime(item);
    setCorrection({
      at: time ?? getAllDayTime(now).toISOString(),
      allDay: time === null || item.allDay,
    });
  }

  const correctionButton = !isCancellation && !correction && (
    <IconButton
      icon="clock-edit-outline"
      variant="tonal"
      label={`Change the time of ${item.title}`}
      onPress={startCorrection}
    />
  );

  return (
    <CallItemCard item={shownItem} action={correctionButton}>
      {showsCaller && <CallerLink call={call} />}
      {correction && (
        <View style={styles.correction}>
          <DateTimeField
            label={item.kind === 'task' ? 'Due' : 'Starts'}
            value={correction.at}
            showsTime={!correction.allDay}
            onChange={(at) => setCorrection({ ...correction, at })}
          />
          <SwitchItem
            title="All day"
            value={correction.allDay}
            onChange={(allDay) => setCorrection({ ...correction, allDay })}
          />
        </View>
      )}
      {warning && <InlineWarning message={warning} />}
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            label="Dismiss"
            aria-label={`Dismiss ${item.title}`}
            variant="tonal"
            size="compact"
            onPress={() => dismiss.run()}
          />
          <Button
            label={acceptLabel}
            aria-label={`${acceptLabel} ${item.title}`}
            size="compact"
            haptic="medium"
            isLoading={accept.isPending}
            onPress={() => accept.run()}
          />
        </ButtonRow>
      </View>
    </CallItemCard>
  );
}

/** Returns `item` as it would be with `correction`, for display. An event keeps its duration. */
function applyCorrection(item: CallItem, { at, allDay }: Correction): CallItem {
  if (item.kind === 'task') return { ...item, dueAt: at, allDay };
  const time = { startAt: item.startAt ?? at, endAt: item.endAt, allDay };
  return { ...item, ...moveEventStart(time, at) };
}

function CallerLink({ call }: { call: WithContact<Call> }) {
  const navigation = useNavigation();
  const contactName = useContactName(call.contact);
  if (usePlatform().telephony === null) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
      style={styles.callerLink}
    >
      <Icon name="phone-outline" size={20} color="primaryText" />
      <Text weight="semibold" color="primaryText" style={styles.callerName}>
        Call with {contactName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  correction: { marginHorizontal: -spacing.lg },
  buttons: { marginTop: spacing.xs },
  callerLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  callerName: { flexShrink: 1 },
});
