import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { isConnectionOpen, type PanelConnection } from '@/monitor/panelConnection';

import { getConnectionNotice } from './describeConnection';
import type { ViewerNotice } from './viewerContent';

export interface NoticeOptions {
  connection: PanelConnection;
  /** True while the user may send input. Omit it on a screen that has no input controls. */
  hasControl?: boolean;
  /** The screen's own notices, shown from the first picture until the connection ends. */
  notices: (ViewerNotice | null | false)[];
  onEnterPassword?: () => void;
}

/** Returns all notices of a viewer, the most urgent first. */
export function useViewerNotices({
  connection,
  hasControl,
  notices,
  onEnterPassword,
}: NoticeOptions) {
  const { t } = useTranslation();
  const state = useStore(connection.store);
  const isReleaseUncertain = useStore(connection.input.store, (input) => input.isReleaseUncertain);
  const { status, panel, frameSize } = state;
  const isOpen = frameSize !== null && isConnectionOpen(status);

  const releaseWarning: ViewerNotice = {
    banner: {
      tone: 'danger',
      title: t('monitor.releaseUncertain.title'),
      message: t('monitor.releaseUncertain.message'),
    },
    actions: [
      {
        label: t('monitor.releaseUncertain.action'),
        variant: 'secondary',
        onPress: () => connection.input.dismissWarning(),
      },
    ],
  };
  const confirmationPrompt: ViewerNotice = {
    banner: {
      tone: 'warning',
      title: t('monitor.confirmPanel.title'),
      message: t('monitor.confirmPanel.message'),
    },
    actions: [
      { label: t('monitor.confirmPanel.action'), onPress: () => connection.confirmPanel() },
    ],
  };
  const actions = { reconnect: () => connection.open(), enterPassword: onEnterPassword };
  const allNotices = compact([
    isReleaseUncertain && releaseWarning,
    getConnectionNotice(state, actions, t),
    hasControl && status === 'live' && panel?.needsConfirmation && confirmationPrompt,
    ...(isOpen ? notices : []),
  ]);

  // The user's eyes are on the picture or the machine, not on the notices.
  const warningTitle = allNotices.find(({ banner }) => banner && banner.tone !== 'accent')?.banner
    ?.title;
  useEffect(() => {
    if (warningTitle) triggerHaptic('warning');
  }, [warningTitle]);

  return { allNotices, warningTitle };
}
