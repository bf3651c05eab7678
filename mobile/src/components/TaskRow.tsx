import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { formatDueDate, formatTime } from '../domain/dateFormat';
import type { Task, WithContact } from '../domain/records';
import { isTaskOverdue } from '../domain/schedule';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import type { LocaleSettings } from '../platform';
import { sizes, spacing, useTheme } from '../theme';
import { Collapsible } from './Collapsible';
import { MetadataText } from './MetadataText';
import { Checkbox, Text, Touchable } from './ui';
import { useContactName } from './useContactName';
import { useTaskActions } from './useTaskActions';
import { CHECK_DISPLAY_MS, useTaskCheckbox } from './useTaskCheckbox';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface TaskRowProps {
  task: WithContact<Task>;
  /** For one contact's tasks, which no heading groups by day: names the day, not the contact. */
  isInContactList?: boolean;
  /** A tap on a swiped row closes the swipe, and must not also open the task. */
  isSwiped?: boolean;
}

export function TaskRow({ task, isInContactList = false, isSwiped = false }: TaskRowProps) {
  const navigation = useNavigation();
  const now = useNow();
  const locale = useLocale();
  const { isLargeText } = useTheme();
  const contactName = useContactName(task.contact);
  const { deleteTask } = useTaskActions(task);
  const { isChecked, isToggled, toggle } = useTaskCheckbox(task);

  const isOverdue = isTaskOverdue(task, now);
  const isDueToday = !task.done && task.dueAt !== null && isSameDay(task.dueAt, now);
  const dueText = formatDueText(task, isDueToday && !isInContactList, now, locale);
  const contactText = task.contact && !isInContactList ? contactName : null;
  const label = [task.title, isOverdue && 'overdue', dueText, contactText].filter(Boolean);

  return (
    <Collapsible isCollapsed={isToggled} delayMs={CHECK_DISPLAY_MS}>
      <View style={styles.row}>
        <View style={isLargeText ? styles.topCheckbox : styles.centeredCheckbox}>
          <Checkbox checked={isChecked} onChange={toggle} label={task.title} />
        </View>
        <Touchable
          aria-label={label.join(', ')}
          disabled={isSwiped}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && deleteTask()
          }
          onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
          style={styles.content}
        >
          <Text
            weight="semibold"
            color={isChecked ? 'textSecondary' : 'text'}
            style={isChecked && styles.doneTitle}
          >
            {task.title}
          </Text>
          <MetadataText>
            {isOverdue || isDueToday ? (
              <Text weight="semibold" color={isOverdue ? 'error' : 'primaryText'}>
                {dueText}
              </Text>
            ) : (
              dueText
            )}
            {contactText}
          </MetadataText>
        </Touchable>
      </View>
    </Collapsible>
  );
}

function formatDueText(task: Task, omitsDay: boolean, now: Date, locale: LocaleSettings) {
  if (task.dueAt === null && task.done) return null;
  if (task.dueAt !== null && omitsDay && !task.allDay) return formatTime(task.dueAt, locale);
  return formatDueDate(task, now, locale);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.xs, gap: spacing.xs },
  centeredCheckbox: { justifyContent: 'center' },
  topCheckbox: { paddingTop: spacing.xs },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
