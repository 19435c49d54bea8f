import { useState } from 'react';

import { getServerTime } from '@/services/server/serverClock';
import { RESEND_COOLDOWN_SECONDS } from '@/shared/api/accountOperations';
import { hasErrorCode } from '@/shared/errors';

interface CodeRequest {
  /** The e-mail address, mobile number or webhook host that receives the code. */
  identifier: string;
  isWebhook?: boolean;
}

export interface SentCode<Request extends CodeRequest = CodeRequest> {
  request: Request;
  /** When the cooldown ends, in server time. */
  resendAt: number;
  resend(): Promise<void>;
  /** Returns to the step before the code. */
  cancel(): void;
}

/** Resolves to the cooldown in seconds. During a cooldown, the code sent before is still valid. */
async function waitForDelivery(delivery: Promise<unknown>): Promise<number> {
  try {
    await delivery;
    return RESEND_COOLDOWN_SECONDS;
  } catch (error) {
    if (hasErrorCode(error, 'code-cooldown')) return Number(error.params.retryAfterSeconds);
    throw error;
  }
}

/** Tracks the two steps of a flow with a verification code. `sentCode` is null in the first. */
export function useCodeRequest<Request extends CodeRequest>(
  sendRequest: (request: Request) => Promise<unknown>,
) {
  const [delivery, setDelivery] = useState<{ request: Request; resendAt: number } | null>(null);

  async function requestCode(request: Request): Promise<void> {
    const cooldownSeconds = await waitForDelivery(sendRequest(request));
    setDelivery({ request, resendAt: getServerTime() + cooldownSeconds * 1000 });
  }

  const sentCode: SentCode<Request> | null = delivery && {
    ...delivery,
    resend: () => requestCode(delivery.request),
    cancel: () => setDelivery(null),
  };
  return { sentCode, requestCode };
}
