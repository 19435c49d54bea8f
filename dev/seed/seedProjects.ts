import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { getTimestamp, type DatabaseContext } from '../../functions/src/context';
import { createHmi } from '../panels/hmi/createHmi';

const PROJECTS = [
  { name: 'Bottling line', version: '3.2.0', kind: 'filler', daysAgo: 2 },
  { name: 'Syrup room', version: '1.8.4', kind: 'mixer', daysAgo: 11 },
  { name: 'Pump station', version: '2.0.1', kind: 'pumpStation', daysAgo: 26 },
  { name: 'Hydraulic press', version: '5.1.0', kind: 'press', daysAgo: 73 },
] as const;

export async function seedProjects(context: DatabaseContext, userId: string): Promise<void> {
  for (const { name, version, kind, daysAgo } of PROJECTS) {
    await context.collections.projects.doc(randomUUID()).create({
      userId,
      name,
      version,
      downloadedAt: getTimestamp(context, -daysAgo * millisecondsInDay),
      previewUrl: createHmi({
        kind,
        title: name,
        isRunning: true,
        hasClock: false,
      }).renderDataUrl(),
    });
  }
}
