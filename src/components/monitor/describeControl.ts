import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { describeError } from '@/lib/describeError';
import type { ControlState } from '@/monitor/controlState';
import type { LeaseKeeper } from '@/monitor/leaseKeeper';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showErrorToast } from '@/stores/toastStore';

import { getWatcherStatus, type Occupant } from './describeWatcher';
import type { ViewerNotice, ViewerStatus } from './viewerContent';

type StateOf<Status> = Extract<ControlState, { status: Status }>;

interface ControlContext {
  lease: LeaseKeeper;
  occupant: Occupant;
  isOwner: boolean;
  t: TFunction;
}

export function getControlStatus(
  { status }: ControlState,
  { occupant, t }: ControlContext,
): ViewerStatus {
  if (status === 'held') return { label: t('monitor.control.held'), tone: 'success' };
  if (status === 'acquiring') return { label: t('monitor.control.acquiring'), tone: 'muted' };
  return getWatcherStatus(occupant, t);
}

async function confirmTakeOver({ lease, occupant, t }: ControlContext): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('monitor.control.confirmTakeOver.title', { name: occupant?.name }),
    message: t('monitor.control.confirmTakeOver.message'),
    confirmLabel: t('monitor.control.takeOver'),
    isDestructive: true,
  });
  if (isConfirmed) lease.takeOver();
}

function getTakeOverAction(context: ControlContext) {
  if (!context.isOwner) return null;
  const label = context.t('monitor.control.takeOver');
  const onPress = () => confirmTakeOver(context);
  return { label, onPress, variant: 'destructive', requiresServer: true } as const;
}

function getHeldNotice(state: StateOf<'held'>, { lease, t }: ControlContext): ViewerNotice {
  const { requester, isIdle } = state;
  if (requester && !isIdle) {
    const decline = () => lease.decline(requester.id).catch(showErrorToast);
    return {
      banner: { tone: 'warning', title: t('monitor.control.requested', { name: requester.name }) },
      actions: [
        {
          label: t('monitor.control.decline'),
          variant: 'secondary',
          requiresServer: true,
          onPress: decline,
        },
        { label: t('monitor.control.give'), onPress: () => lease.end('handedOver') },
      ],
    };
  }
  if (isIdle) {
    return {
      banner: {
        tone: 'warning',
        title: t('monitor.control.idle.title'),
        message: t('monitor.control.idle.message'),
      },
      actions: [{ label: t('monitor.control.keep'), onPress: () => lease.recordInput() }],
    };
  }
  const release = () => lease.end('released');
  return {
    actions: [{ label: t('monitor.control.release'), variant: 'secondary', onPress: release }],
  };
}

function getEndedBanner({ reason, error }: StateOf<'ended'>, t: TFunction): ViewerNotice['banner'] {
  if (reason === 'suspended' || reason === 'released' || reason === 'occupied') return undefined;
  const title = t(`monitor.control.ended.${reason}`);
  if (reason === 'failed') return { tone: 'danger', title, message: describeError(error, t) };
  return { tone: reason === 'handedOver' ? 'accent' : 'warning', title };
}

function getEndedNotice(state: StateOf<'ended'>, context: ControlContext): ViewerNotice {
  const { lease, occupant, t } = context;
  const claimAction = occupant
    ? { label: t('monitor.control.request'), onPress: () => lease.request() }
    : { label: t('monitor.control.acquire'), onPress: () => lease.acquire() };
  return {
    banner: getEndedBanner(state, t),
    actions: compact([
      { ...claimAction, requiresServer: true },
      occupant && getTakeOverAction(context),
    ]),
  };
}

export function getControlNotice(
  state: ControlState,
  context: ControlContext,
): ViewerNotice | null {
  if (state.status === 'held') return getHeldNotice(state, context);
  if (state.status === 'ended') return getEndedNotice(state, context);
  if (state.status === 'acquiring') return null;

  const { lease, t } = context;
  const title = t(`monitor.control.${state.status}.title`);
  const message = t(`monitor.control.${state.status}.message`);
  const cancel = () => lease.end('released');
  return {
    banner: { tone: 'accent', title, message },
    actions: [{ label: t('monitor.control.withdraw'), variant: 'secondary', onPress: cancel }],
  };
}
