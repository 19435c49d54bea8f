import { Router, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { raiseCustomAlarm } from '../alarms/raiseCustomAlarm';
import type { DatabaseContext } from '../context';
import { retryOnConflict } from '../database/writeConflicts';
import { hashText } from '../security/hashing';
import { recordHeartbeat } from '../units/recordHeartbeat';
import { authenticatePanel, parseCredentials } from './authenticatePanel';
import { GatewayError } from './gatewayError';
import { heartbeatSchema, panelAlarmSchema } from './panelSchemas';
import { parseBody } from './parseBody';

const MAX_REQUESTS_PER_MINUTE = 60;

/**
 * Counts in this instance's memory, so it costs no Firestore operation. The key includes the
 * secret, so requests with a wrong secret cannot exhaust the real panel's limit.
 */
function createRateLimiter(): RequestHandler {
  const message = `More than ${MAX_REQUESTS_PER_MINUTE} requests in a minute. See Retry-After.`;
  return rateLimit({
    windowMs: 60_000,
    limit: MAX_REQUESTS_PER_MINUTE,
    keyGenerator: (request) => hashText(JSON.stringify(parseCredentials(request))),
    handler: (_request, _response, next) => next(new GatewayError('rate-limited', message)),
  });
}

/** The API that panel firmware calls; see docs/panel-api.md. */
export function createPanelRouter(context: DatabaseContext): Router {
  const router = Router();

  router.post('/heartbeat', createRateLimiter(), async (request, response) => {
    const heartbeat = parseBody(request, heartbeatSchema);
    const reply = await retryOnConflict(async () => {
      const unit = await authenticatePanel(context, parseCredentials(request));
      return recordHeartbeat(context, unit, heartbeat);
    });
    response.json(reply);
  });

  router.post('/alarms', createRateLimiter(), async (request, response) => {
    const alarm = parseBody(request, panelAlarmSchema);
    const unit = await authenticatePanel(context, parseCredentials(request));
    await raiseCustomAlarm(context, unit, alarm);
    response.json({ id: alarm.id });
  });

  return router;
}
