import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { propagateUsername } from './accounts/propagateUsername';
import type { BackendAdapters } from './adapters';
import { API_TIMEOUT_SECONDS } from './api/deduplicate';
import { handleCall } from './api/handleCall';
import { createContext } from './context';
import { createGateway } from './gateway/createGateway';
import { runDailyCleanup } from './jobs/runDailyCleanup';
import { runMinuteJob } from './jobs/runMinuteJob';
import { deliverAlarm, type StoredAlarm } from './messaging/deliverAlarm';

type DeploymentOptions = Pick<GlobalOptions, 'region' | 'secrets' | 'memory'>;

/** Builds the Cloud Functions. `createAdapters` runs on the first request, when secrets exist. */
export function createFunctions(createAdapters: () => BackendAdapters, options: DeploymentOptions) {
  const getContext = once(() => createContext(initializeApp(), createAdapters()));
  const getGateway = once(() => createGateway(getContext()));
  const scheduleMinuteJob = (schedule: string) =>
    onSchedule({ ...options, schedule, timeZone: 'UTC', timeoutSeconds: 120 }, () =>
      runMinuteJob(getContext()),
    );

  return {
    api: onCall({ ...options, timeoutSeconds: API_TIMEOUT_SECONDS }, (request) =>
      handleCall(getContext(), request),
    ),
    gateway: onRequest(options, (request, response) => {
      getGateway()(request, response);
    }),
    // The timeout equals the lifetime of a claim in `deduplicateRequest`.
    alarmCreated: onDocumentCreated(
      {
        ...options,
        document: 'alarms/{alarmId}',
        retry: true,
        timeoutSeconds: API_TIMEOUT_SECONDS,
      },
      ({ data }) =>
        data?.exists && deliverAlarm(getContext(), { ...data.data(), id: data.id } as StoredAlarm),
    ),
    profileUpdated: onDocumentUpdated(
      { ...options, document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        const isRenamed = data?.before.get('username') !== data?.after.get('username');
        if (isRenamed) await propagateUsername(getContext(), params.userId);
      },
    ),
    // Consecutive runs may overlap by 5 s, which Cloud Scheduler does not allow within one job.
    evenMinuteJob: scheduleMinuteJob('0-58/2 * * * *'),
    oddMinuteJob: scheduleMinuteJob('1-59/2 * * * *'),
    dailyCleanup: onSchedule(
      { ...options, schedule: '17 3 * * *', timeZone: 'UTC', timeoutSeconds: 1800 },
      () => runDailyCleanup(getContext()),
    ),
  };
}
