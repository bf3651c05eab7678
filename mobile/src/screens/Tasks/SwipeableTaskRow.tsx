import { memo, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TaskRow } from '../../components/TaskRow';
import { Icon, Text, Touchable } from '../../components/ui';
import { useTaskActions } from '../../components/useTaskActions';
import type { Task, WithContact } from '../../domain/records';
import { createThemedStyles, radii, spacing } from '../../theme';

const ACTION_WIDTH = 80;

/** Screen readers reach the same deletion through the row's accessibility action. */
export const SwipeableTaskRow = memo(function SwipeableTaskRow({
  task,
}: {
  task: WithContact<Task>;
}) {
  const styles = useStyles();
  const { deleteTask } = useTaskActions(task);
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteButton = () => (
    <View aria-hidden={!isSwiped} style={styles.action}>
      <Touchable
        aria-label={`Delete ${task.title}`}
        focusable={isSwiped}
        onPress={deleteTask}
        style={styles.deleteButton}
      >
        <Icon name="trash-can-outline" color="onError" />
        <Text weight="bold" color="onError">
          Delete
        </Text>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={(direction) => setIsSwiped(direction === 'left')}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={[styles.row, isSwiped && styles.swipedRow]}>
        <TaskRow task={task} isSwiped={isSwiped} />
      </View>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  swipedRow: {
    backgroundColor: colors.surfaceVariant,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  action: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  deleteButton: {
    flex: 1,
    minWidth: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.error,
  },
}));
