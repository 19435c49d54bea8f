import { hashText } from '../../functions/src/security/hashing';
import type { UnitCredentials } from '../../functions/src/units/unit';
import { SITES, type Machine, type Site } from './sites';

/** The password with which the Local tab connects to any simulated panel. */
export const LOCAL_PASSWORD = '111111';

export interface FleetUnit extends Machine, UnitCredentials {
  site: Site;
}

/** Derived from the serial, so that a printed label stays valid after a restart. */
function deriveCredentials(serial: string): UnitCredentials {
  const key = hashText(`key/${serial}`).slice(0, 12).toUpperCase();
  return { serial, key, secret: hashText(`secret/${serial}`) };
}

export const FLEET: FleetUnit[] = SITES.flatMap((site, siteIndex) =>
  site.machines.map((machine, machineIndex) => ({
    ...machine,
    ...deriveCredentials(`PH7026${siteIndex + 1}0${machineIndex + 1}`),
    site,
  })),
);
