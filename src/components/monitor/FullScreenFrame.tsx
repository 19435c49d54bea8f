import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/lib/useAnnouncement';
import { useBackButton } from '@/navigation/useBackButton';
import { COLOR_SCHEMES } from '@/theme/colorSchemes';
import { SPACE } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/styles';

import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';
import { BACKDROP_COLOR } from './frameImage';
import { PICTURE_SCRIM_COLOR } from './PictureOverlay';
import type { ViewerTool } from './viewerContent';

interface Props {
  tools: ViewerTool[];
  /** Shown as text only: a button over the picture could take or pass on a touch by surprise. */
  alert: string | undefined;
  isPortrait: boolean;
  onExit: () => void;
  children: ReactNode;
}

export function FullScreenFrame({ tools, alert, isPortrait, onExit, children }: Props) {
  const { t } = useTranslation();
  useBackButton(true, onExit);
  useAnnouncement(alert);
  return (
    <ColorSchemeContext value={COLOR_SCHEMES.dark}>
      <StatusBar hidden />
      <SafeAreaView style={[styles.frame, !isPortrait && styles.horizontal]}>
        <View style={styles.stage}>
          {children}
          {alert ? (
            <View role="alert" style={styles.alert}>
              <ThemedText variant="label" tone="warning">
                {alert}
              </ThemedText>
            </View>
          ) : null}
        </View>
        <View style={[styles.rail, isPortrait && styles.horizontal]}>
          {tools.map((tool, index) => (
            <IconButton key={index} {...tool} />
          ))}
          <IconButton
            icon={alert ? 'warning-outline' : 'contract-outline'}
            tone={alert ? 'warning' : 'text'}
            label={t('monitor.tools.exitFullScreen')}
            onPress={onExit}
          />
        </View>
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: BACKDROP_COLOR },
  horizontal: { flexDirection: 'row' },
  stage: { flex: 1 },
  rail: { justifyContent: 'space-evenly', padding: SPACE.xs },
  alert: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: PICTURE_SCRIM_COLOR,
    pointerEvents: 'none',
  },
});
