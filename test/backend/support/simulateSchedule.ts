const RUN_INTERVAL_MS = 60_000;

/**
 * Runs `job` for `durationSeconds` of fake time as Cloud Scheduler does: every minute, or when the
 * previous run ends if that is later. `actions` maps a second to a function that runs at that time.
 */
export async function simulateSchedule(job, context, durationSeconds, actions = {}) {
  const { clock } = context;
  const startTime = clock.now();
  const endTime = startTime + durationSeconds * 1000;
  const pendingActions = Object.entries(actions).map(([seconds, run]) => ({
    time: startTime + Number(seconds) * 1000,
    run,
  }));

  async function advanceTo(time) {
    while (pendingActions[0]?.time <= time) {
      const action = pendingActions.shift();
      clock.advance(action.time - clock.now());
      await action.run();
    }
    clock.advance(Math.max(0, time - clock.now()));
  }

  const sleep = (durationMs) => advanceTo(clock.now() + durationMs);
  for (let runTime = startTime; runTime <= endTime; runTime += RUN_INTERVAL_MS) {
    await advanceTo(runTime);
    await job({ ...context, clock: { now: clock.now, sleep } });
  }
  await advanceTo(endTime);
}
