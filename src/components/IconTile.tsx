import { View } from 'react-native';

import type { Tone } from '@/theme/colorSchemes';
import { CORNER } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 44, tone = 'accent' }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.sm,
    backgroundColor: colors.raised,
  },
}));
