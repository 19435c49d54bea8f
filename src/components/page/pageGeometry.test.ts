import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fitTitleFontSize, getPageGeometry } from './pageGeometry';

const PHONE = { pageWidth: 390, windowHeight: 844, insets: { top: 47, left: 0, right: 0 } };

test('content on a phone keeps the 16 dp gutter', () => {
  assert.equal(getPageGeometry(PHONE, true).paddingLeft, 16);
});

test('content on a tablet is centred at its maximum width', () => {
  const { paddingLeft, contentWidth } = getPageGeometry({ ...PHONE, pageWidth: 1000 }, true);
  assert.deepEqual([paddingLeft, contentWidth], [160, 680]);
});

test('content stays clear of a display cutout at the side', () => {
  const dimensions = { ...PHONE, pageWidth: 700, insets: { top: 0, left: 47, right: 0 } };
  assert.equal(getPageGeometry(dimensions, true).paddingLeft, 47 + 16);
});

test('a window under 560 dp high has no large title', () => {
  assert.equal(getPageGeometry({ ...PHONE, windowHeight: 390 }, true).collapseDistance, 0);
});

test('a short title has the full font size', () => {
  assert.equal(fitTitleFontSize('Devices', 288), 34);
});

test('a title of wide letters shrinks enough for a 320 dp phone', () => {
  assert.equal(fitTitleFontSize('Change Password', 288), 31);
});

test('a Chinese title shrinks by its full-width glyphs', () => {
  assert.equal(fitTitleFontSize('二号灌装线主控制面板', 288), 28);
});

test('a very long title stops shrinking at a readable size', () => {
  assert.equal(fitTitleFontSize('x'.repeat(60), 288), 22);
});
