import { View } from 'react-native';
import { Text } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../theme';

interface SetupProgressBarProps {
  doneCount: number;
  stepCount: number;
}

export function SetupProgressBar({ doneCount, stepCount }: SetupProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Permissions allowed"
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={doneCount}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < doneCount && styles.doneStep]} />
      ))}
      <Text weight="semibold" color="textSecondary" style={styles.count}>
        {`${doneCount} of ${stepCount}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: spacing.xs, paddingTop: 0 },
  step: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
  doneStep: { backgroundColor: colors.primary },
  count: { marginLeft: spacing.sm },
}));
