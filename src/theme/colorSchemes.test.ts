import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COLOR_SCHEMES } from './colorSchemes';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'chrome', 'raised'];
const TONES = ['text', 'muted', 'faint', 'accent', 'accentText', 'success', 'warning', 'danger'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const colors of Object.values(COLOR_SCHEMES)) {
  test(`every ${colors.name} text tone has a contrast of 4.5 on every surface`, () => {
    for (const tone of TONES) {
      for (const surface of SURFACES) {
        const contrast = getContrast(colors[tone], colors[surface]);
        assert.ok(contrast >= MIN_CONTRAST, `${tone} on ${surface} has ${contrast}`);
      }
    }
  });

  test(`the ${colors.name} primary button's label has a contrast of 4.5`, () => {
    assert.ok(getContrast(colors.onAccent, colors.accent) >= MIN_CONTRAST);
  });
}
