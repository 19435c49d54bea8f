import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface, getFloatingSurface } from '@/theme/surfaces';

import { IconButton } from '../IconButton';

const WINDOW_HEIGHT_FRACTION = 0.45;
const TARGET_FRACTION = 0.6;

interface Props {
  hasPermission: boolean;
  /** Called several times a second while a code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export function QrCamera({ hasPermission, onScan, onError }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const height = window.height * WINDOW_HEIGHT_FRACTION;
  const targetSize = Math.min(height, window.width) * TARGET_FRACTION;

  return (
    <View style={[styles.frame, { height }]}>
      {hasPermission && isFocused && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.target, { width: targetSize, height: targetSize }]} />
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('devices.scan.torch')}
          isActive={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    ...getCardSurface(colors),
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  target: { borderWidth: 2, borderColor: colors.accent, borderRadius: CORNER.md },
  torch: {
    ...getFloatingSurface(colors),
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    borderRadius: CORNER.md,
  },
}));
