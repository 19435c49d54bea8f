import { View } from 'react-native';

import { useAnnouncement } from '@/lib/useAnnouncement';
import { SPACE } from '@/theme/metrics';
import { defineStyles, useThemeColors } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

export const TONE_ICONS = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'requiresServer'>;
}

export function Banner({ tone = 'warning', icon, title, message, action }: Props) {
  const styles = useStyles();
  const colors = useThemeColors();
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { borderColor: colors[tone] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.texts}>
        <ThemedText variant="label" tone="text">
          {title}
        </ThemedText>
        {message ? <ThemedText variant="caption">{message}</ThemedText> : null}
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: { ...getCardSurface(colors), flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.md, marginBottom: -SPACE.sm },
}));
