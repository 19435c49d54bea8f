import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ThemedText } from '../ThemedText';

const LIVE_SCREENS = [
  { screen: 'monitor', icon: 'eye-outline', variant: 'primary' },
  { screen: 'vnc', icon: 'hand-left-outline', variant: 'secondary' },
] as const;

interface Props extends Pick<ButtonProps, 'disabled' | 'requiresServer' | 'style'> {
  hint: string;
  onOpen: (screen: 'monitor' | 'vnc') => void;
}

/** The Monitor and VNC buttons of a cloud or local panel. */
export function LiveViewButtons({ hint, onOpen, style, ...buttonProps }: Props) {
  const { t } = useTranslation();

  return (
    <View style={[styles.container, style]}>
      <ButtonRow
        buttons={LIVE_SCREENS.map(({ screen, ...button }) => ({
          ...button,
          ...buttonProps,
          label: t(`devices.detail.${screen}`),
          onPress: () => onOpen(screen),
        }))}
      />
      <ThemedText variant="caption" style={styles.hint}>
        {hint}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm }, hint: { textAlign: 'center' } });
