import { View } from 'react-native';

import { defineStyles } from '@/theme/styles';

interface Props {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressLine({ label, completedCount, totalCount }: Props) {
  const styles = useStyles();
  const percent = totalCount === 0 ? 0 : (100 * completedCount) / totalCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      <View style={[styles.line, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { backgroundColor: colors.hairline },
  line: { height: 2, backgroundColor: colors.accent },
}));
