import express, { type Express } from 'express';

import type { Health } from '@/shared/health';

import type { Context, DatabaseContext } from '../context';
import { createPanelRouter } from './createPanelRouter';
import { GatewayError, sendError } from './gatewayError';

export type GatewayContext = DatabaseContext & Pick<Context, 'firebaseConfig'>;

export function createGateway(context: GatewayContext): Express {
  const gateway = express().disable('x-powered-by');
  gateway.get('/health', (_request, response) => {
    const health: Health = {
      service: 'panelhand',
      apiVersion: 1,
      firebase: context.firebaseConfig,
    };
    // The app reads the server's time from the Date header.
    response.set({
      'Cache-Control': 'no-store',
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Expose-Headers': 'Date',
    });
    response.json(health);
  });
  gateway.use('/v1/panel', createPanelRouter(context));
  gateway.use(({ method, path }) => {
    throw new GatewayError('not-found', `There is no endpoint ${method} ${path}.`);
  });
  gateway.use(sendError);
  return gateway;
}
