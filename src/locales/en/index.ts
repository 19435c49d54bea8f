import { about } from './about';
import { account } from './account';
import { activity } from './activity';
import { auth } from './auth';
import { bulk } from './bulk';
import { common } from './common';
import { devices } from './devices';
import { errors } from './errors';
import { groups } from './groups';
import { local } from './local';
import { map } from './map';
import { messages } from './messages';
import { messaging } from './messaging';
import { monitor } from './monitor';
import { projects } from './projects';
import { server } from './server';
import { sharing } from './sharing';
import { validation } from './validation';

export const en = {
  about,
  account,
  activity,
  auth,
  bulk,
  common,
  devices,
  errors,
  groups,
  local,
  map,
  messages,
  messaging,
  monitor,
  projects,
  server,
  sharing,
  validation,
};
