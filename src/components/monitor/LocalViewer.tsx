import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LocalDevice } from '@/lan/localDevice';
import { isPasswordFailure, type ConnectionFailure } from '@/monitor/connectionFailure';
import type { InputPermit } from '@/monitor/panelInput';
import { createConnection } from '@/services/monitor/createConnection';

import { createLocalSource } from './createLocalSource';
import { getOccupancyStatus, getOperateNotice, getWatcherStatus } from './describeWatcher';
import { PanelViewer } from './PanelViewer';
import { PasswordDialog } from './PasswordDialog';
import { useOccupancyLock } from './useOccupancyLock';
import type { ViewerNotice } from './viewerContent';

/** A local panel needs no server, so its own password is the only authority. */
const LOCAL_PERMIT: InputPermit = { isValid: () => true, recordInput: noop };

function LocalViewer({ panel, canOperate }: { panel: LocalDevice; canOperate: boolean }) {
  const { t } = useTranslation();
  const [connection] = useState(() =>
    createConnection(createLocalSource(panel), { permit: canOperate ? LOCAL_PERMIT : undefined }),
  );
  const failure = useStore(connection.store, (state) => state.failure);
  const [dismissedFailure, setDismissedFailure] = useState<ConnectionFailure | null>(null);
  const occupant = useOccupancyLock(connection);

  const occupiedNotice: ViewerNotice = {
    banner: {
      tone: 'warning',
      title: t('monitor.localOccupied.title'),
      message: t('monitor.localOccupied.message'),
    },
  };
  const modeProps = canOperate
    ? {
        hasControl: true,
        controlStatus: getOccupancyStatus(occupant, t),
        notices: [!!occupant && occupiedNotice],
      }
    : {
        controlStatus: getWatcherStatus(occupant, t),
        notices: [getOperateNotice(() => router.replace(`/local-panels/${panel.id}/vnc`), t)],
      };

  return (
    <>
      <PanelViewer
        title={panel.name}
        connection={connection}
        onEnterPassword={() => setDismissedFailure(null)}
        {...modeProps}
      />
      {failure && failure !== dismissedFailure && isPasswordFailure(failure) && (
        <PasswordDialog
          panelId={panel.id}
          reason={failure.reason}
          onSaved={() => connection.open()}
          onCancel={() => setDismissedFailure(failure)}
        />
      )}
    </>
  );
}

export function LocalMonitorScreen({ panel }: { panel: LocalDevice }) {
  return <LocalViewer key={panel.id} panel={panel} canOperate={false} />;
}

export function LocalVncScreen({ panel }: { panel: LocalDevice }) {
  return <LocalViewer key={panel.id} panel={panel} canOperate />;
}
