import { shareDevice } from '../../support/sharing';
import { createFakeClock } from './fakeClock';
import { createTestBackend } from './testBackend';

export * from '../../support/sharing';

/** Creates a backend on a fake clock, in which `owner` has shared `device` with `guest`. */
export async function createSharedDevice(shareOptions = {}) {
  const clock = createFakeClock();
  const backend = createTestBackend({ clock });
  const [owner, guest] = await Promise.all([
    backend.addMember('Owner'),
    backend.addMember('Guest'),
  ]);
  const device = await backend.addDevice(owner);
  await shareDevice(owner, device, guest, shareOptions);
  return { backend, clock, owner, guest, device };
}
