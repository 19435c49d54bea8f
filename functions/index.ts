import { defineJsonSecret, defineString, projectID } from 'firebase-functions/params';

import { firebaseConfigSchema } from '@/shared/health';

import { createHttpGatewayProbe } from './adapters/httpGatewayProbe';
import { createHttpsWebhookSender } from './adapters/httpsWebhookSender';
import { createKannelSmsSender } from './adapters/kannelSmsSender';
import { createRestPasswordVerifier } from './adapters/restPasswordVerifier';
import { createSmtpMailSender } from './adapters/smtpMailSender';
import { getGatewayHost, SENDERS_SECRET_NAME, sendersSchema } from './settings';
import type { BackendAdapters } from './src/adapters';
import { createFunctions } from './src/createFunctions';

// Cloud Functions reserves the prefix FIREBASE_, so these are renamed when the functions are packed.
const apiKey = defineString('PANELHAND_API_KEY');
const appId = defineString('PANELHAND_APP_ID');
const region = defineString('PANELHAND_REGION');
const senders = defineJsonSecret(SENDERS_SECRET_NAME);

function createAdapters(): BackendAdapters {
  const { smtp, sms } = sendersSchema.parse(senders.value());
  const firebaseConfig = firebaseConfigSchema.parse({
    projectId: projectID.value(),
    apiKey: apiKey.value(),
    appId: appId.value(),
    region: region.value(),
  });
  return {
    firebaseConfig,
    mailSender: smtp && createSmtpMailSender(smtp),
    smsSender: sms && createKannelSmsSender(sms),
    webhookSender: createHttpsWebhookSender(),
    passwordVerifier: createRestPasswordVerifier(firebaseConfig.apiKey),
    gatewayProbe: createHttpGatewayProbe(`https://${getGatewayHost(firebaseConfig)}`),
  };
}

export const {
  api,
  gateway,
  alarmCreated,
  profileUpdated,
  evenMinuteJob,
  oddMinuteJob,
  dailyCleanup,
} = createFunctions(createAdapters, { region, secrets: [senders], memory: '512MiB' });
