/**
 * Runs seeded random commands, some at once. After each step the invariants must hold, and the
 * responses and the stored data must equal those of the model for some serial order of the step.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { isEqual, noop, omitBy, pick, range, without } from 'es-toolkit';

import { controlOperations } from '@/shared/api/controlOperations';
import { AppError } from '@/shared/errors';

import { raiseCustomAlarm } from '../../functions/src/alarms/raiseCustomAlarm';
import { expireShares } from '../../functions/src/shares/expireShares';
import { addGroup } from '../support/sharing';
import { createModel, TRANSITIONS } from './model/fleetModel';
import { createPicker, generateStep } from './model/generateStep';
import {
  assertActivityInvariants,
  assertInvariants,
  projectToModel,
  readStoredFleet,
} from './model/storedFleet';
import { createFakeClock } from './support/fakeClock';
import { createTestBackend } from './support/testBackend';

const SEEDS = [1, 2, 3];
const MIN_STEP_COUNT = 80;
const MAX_STEP_COUNT = 1000;
const STEP_DURATION_MS = 2000;
/** Contending transactions wait seconds for the emulator's lock timeout, so most steps are serial. */
const CONCURRENT_STEP_INTERVAL = 5;

/** The sequences continue until each of these commands has changed the model at least once. */
const unreachedNames = new Set(
  Object.keys(omitBy(TRANSITIONS, (transition) => transition === noop)),
);

async function addUser(backend) {
  const user = await backend.addMember('Engineer');
  return { ...user, groupId: await addGroup(backend, user), leaseId: randomUUID() };
}

async function raiseAlarm({ context }, serial) {
  const text = randomUUID();
  const { units, alarms } = context.collections;
  await raiseCustomAlarm(context, await units.doc(serial).get(), { id: randomUUID(), text });
  return { alarmId: (await alarms.where('text', '==', text).get()).docs[0].id };
}

function executeCommand(backend, { name, user, input }) {
  if (name === 'expireShares') return expireShares(backend.context);
  if (name === 'raiseAlarm') return raiseAlarm(backend, input.serial);
  return user.call(name, input);
}

async function recordOutcome(backend, command) {
  try {
    return { ...command, output: await executeCommand(backend, command) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { ...command, refusal: command.name in controlOperations ? undefined : error.code };
  }
}

/** Returns the model after each order of `outcomes` that explains all of their responses. */
function listPossibleModels(model, outcomes) {
  if (outcomes.length === 0) return [model];
  return outcomes.flatMap((outcome) => {
    const { name, user, input, output, refusal } = outcome;
    const nextModel = structuredClone(model);
    if (TRANSITIONS[name](nextModel, user.id, input, output) !== refusal) return [];
    if (!isEqual(nextModel, model)) unreachedNames.delete(name);
    return listPossibleModels(nextModel, without(outcomes, outcome));
  });
}

/** Runs `commands` at once, and returns the model that matches the result. */
async function runStep(backend, model, commands) {
  const outcomes = await Promise.all(commands.map((command) => recordOutcome(backend, command)));
  const storedFleet = await readStoredFleet(backend);
  assertInvariants(storedFleet);
  assertActivityInvariants(storedFleet);

  const models = listPossibleModels(model, outcomes);
  const responses = JSON.stringify(outcomes, ['name', 'refusal', 'output', 'isGranted']);
  assert.ok(models.length > 0, `No serial order explains the responses ${responses}`);

  const storedState = projectToModel(storedFleet);
  const getState = (candidate) => pick(candidate, Object.keys(storedState));
  const nextModel = models.find((candidate) => isEqual(getState(candidate), storedState));
  assert.deepEqual(storedState, getState(nextModel ?? models[0]));
  return nextModel;
}

async function runSequence(seed) {
  const clock = createFakeClock();
  const backend = createTestBackend({ clock });
  const pickRandom = createPicker(seed);
  const users = await Promise.all(range(4).map(() => addUser(backend)));
  const units = await Promise.all(range(3).map(() => backend.addUnit()));
  let model = createModel(clock.now());

  for (let step = 0; step < MIN_STEP_COUNT || unreachedNames.size > 0; step++) {
    assert.ok(step < MAX_STEP_COUNT, `These commands never took effect: ${[...unreachedNames]}`);
    const commandCount = step % CONCURRENT_STEP_INTERVAL === 0 ? 4 : 1;
    const commands = generateStep(pickRandom, { model, users, units }, commandCount);
    model = await runStep(backend, model, commands);

    const [{ name, user }] = commands;
    if (name === 'deleteAccount') users[users.indexOf(user)] = await addUser(backend);
    clock.advance(STEP_DURATION_MS);
    model.now = clock.now();
  }
}

describe('random command sequences', { concurrency: true }, () => {
  for (const seed of SEEDS) test(`seed ${seed} agrees with the model`, () => runSequence(seed));
});
