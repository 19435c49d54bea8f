import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { triggerHaptic } from '@/lib/triggerHaptic';
import type { PanelConnection } from '@/monitor/panelConnection';
import { getAdapters } from '@/services/adapters';
import { showErrorToast } from '@/stores/toastStore';

import type { StageController } from './createStageController';
import { encodePng } from './frameImage';
import type { LiveImage } from './useLiveImage';
import type { ViewerTool } from './viewerContent';

const BUTTON_ZOOM = 2;

async function shareScreenshot(liveImage: LiveImage): Promise<void> {
  const image = liveImage.get();
  if (!image) return;
  const name = `panel-${format(Date.now(), 'yyyyMMdd-HHmmss')}.png`;
  await getAdapters().shareFile({ name, mimeType: 'image/png', content: encodePng(image) });
}

export function usePictureTools(
  { viewportStore, changeViewport }: StageController,
  image: LiveImage,
): ViewerTool[] {
  const { t } = useTranslation();
  const isZoomed = useStore(viewportStore, ({ zoom }) => zoom > 1);
  return [
    {
      icon: isZoomed ? 'scan-outline' : 'search-outline',
      label: t(isZoomed ? 'monitor.tools.fit' : 'monitor.tools.zoom'),
      onPress: () => changeViewport({ zoom: isZoomed ? 1 : BUTTON_ZOOM }),
    },
    {
      icon: 'camera-outline',
      label: t('monitor.tools.screenshot'),
      onPress: () => shareScreenshot(image).catch(showErrorToast),
    },
  ];
}

export function useInputTools(
  { input, store }: PanelConnection,
  controller: StageController,
  hasControl: boolean,
) {
  const { t } = useTranslation();
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const isLocked = useStore(input.store, (state) => state.isLocked);
  const isReady = useStore(
    store,
    ({ status, panel }) => status === 'live' && !panel?.needsConfirmation,
  );
  const isInputEnabled = hasControl && isReady && !isLocked;

  function toggleLock() {
    triggerHaptic('toggle');
    input.setLocked(!isLocked);
  }

  function closeKeyboard() {
    controller.ignoreDoubleTap();
    setIsKeyboardOpen(false);
  }

  const tools: ViewerTool[] = [
    {
      icon: isLocked ? 'lock-closed' : 'lock-open-outline',
      label: t('monitor.tools.touchLock'),
      isActive: isLocked,
      disabled: !hasControl,
      onPress: toggleLock,
    },
    {
      icon: 'keypad-outline',
      label: t('monitor.tools.keyboard'),
      isActive: isKeyboardOpen,
      disabled: !isInputEnabled,
      onPress: () => setIsKeyboardOpen(!isKeyboardOpen),
    },
  ];
  return { tools, isInputEnabled, isKeyboardOpen, closeKeyboard };
}
