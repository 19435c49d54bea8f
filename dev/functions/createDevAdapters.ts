import { createHttpGatewayProbe } from '../../functions/adapters/httpGatewayProbe';
import { createRestPasswordVerifier } from '../../functions/adapters/restPasswordVerifier';
import type { BackendAdapters } from '../../functions/src/adapters';
import { DEV_FIREBASE_CONFIG, GATEWAY_URL, IDENTITY_TOOLKIT_URL } from '../config';
import { outboxSenders } from './outbox';
import { webhookSender } from './webhookSender';

export function createDevAdapters(): BackendAdapters {
  return {
    firebaseConfig: DEV_FIREBASE_CONFIG,
    ...outboxSenders,
    webhookSender,
    passwordVerifier: createRestPasswordVerifier(DEV_FIREBASE_CONFIG.apiKey, IDENTITY_TOOLKIT_URL),
    gatewayProbe: createHttpGatewayProbe(GATEWAY_URL),
  };
}
