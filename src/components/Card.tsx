import { View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = defineStyles((colors) => ({
  card: { ...getCardSurface(colors), padding: SPACE.lg, gap: SPACE.md },
}));
