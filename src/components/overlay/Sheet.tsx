import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/navigation/useBackButton';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';
import { SLOW_TRANSITION } from '@/theme/transitions';

import { ThemedText } from '../ThemedText';

const MAX_SHEET_WIDTH = 560;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Rendered outside the navigator: use `router`, not navigation hooks, and no text input. */
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.58}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetContent({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ paddingBottom: insets.bottom + SPACE.lg }}
    >
      <ThemedText variant="heading" role="heading" style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  // BottomSheetModal ignores the next `present` if `dismiss` is called while it is not presented.
  const isPresentedRef = useRef(false);
  useBackButton(isOpen, props.onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      sheetRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    props.onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height * 0.88}
      animationConfigs={SLOW_TRANSITION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <SheetContent {...props} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = defineStyles((colors) => ({
  background: {
    ...getCardSurface(colors, CORNER.lg),
    backgroundColor: colors.chrome,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: CORNER.pill,
    backgroundColor: colors.rim,
  },
  title: { paddingHorizontal: GUTTER, marginBottom: SPACE.sm },
}));
