/** Runs the backend of the browser tests until it is interrupted. */
import { runUntilShutdown } from '../../../dev/stack/lifecycle';
import { assertBackendCanStart, startBackend } from '../../../dev/stack/startBackend';
import { startScheduler } from '../../../dev/stack/startScheduler';

runUntilShutdown(async () => {
  await assertBackendCanStart();
  // One for each of the three concurrent tests, and one for a second phone.
  await startBackend({ workersPerFunction: 4 });
  startScheduler();
  console.log('The backend is ready. Test runs reuse it until you press Ctrl-C.');
});
