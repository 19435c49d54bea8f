import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCenter } from '../geometry';
import { CONTROLS } from './layout';
import { applyInput, createMachineState, getMode } from './machine';

const ENTER = 0xff0d;
const BACKSPACE = 0xff08;

const press = (control) => ({ type: 'pointer', pressed: true, ...getCenter(CONTROLS[control]) });
const release = (control) => ({ ...press(control), pressed: false });
const pressKey = (keysym) => ({ type: 'key', pressed: true, keysym });
const typeText = (text) => [...text].map((character) => pressKey(character.charCodeAt(0)));
const applyInputs = (...events) => events.flat().reduce(applyInput, createMachineState(false));

test('START keeps the machine running after the release', () => {
  assert.equal(getMode(applyInputs(press('start'), release('start'))), 'running');
});

test('STOP stops a running machine', () => {
  assert.equal(getMode(applyInputs(press('start'), release('start'), press('stop'))), 'stopped');
});

test('the machine jogs only while the jog button is held', () => {
  assert.equal(getMode(applyInputs(press('jog'))), 'jogging');
  assert.equal(getMode(applyInputs(press('jog'), release('jog'))), 'stopped');
});

test('a drag onto START does not press it', () => {
  assert.equal(getMode(applyInputs(press('stop'), press('start'))), 'stopped');
});

test('Enter applies the typed setpoint', () => {
  assert.equal(applyInputs(typeText('759'), pressKey(BACKSPACE), pressKey(ENTER)).setpoint, 75);
});

test('the setpoint is limited to 100', () => {
  assert.equal(applyInputs(typeText('250'), pressKey(ENTER)).setpoint, 100);
});
