import { chunk } from 'es-toolkit';
import QRCode from 'qrcode';

import { formatLabelUrl, type Label } from '@/shared/validation/label';

import { formatKey } from './credentials';

/** A4 label paper with 3 × 7 labels of 63.5 × 38.1 mm. */
const LABELS_PER_PAGE = 21;

const DOCUMENT_START = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Panelhand labels</title>
<style>
  @page { size: A4; margin: 0; }
  body { margin: 0; color: #000; background: #fff; font: 6.5pt/1.25 system-ui, sans-serif; }
  section { display: grid; grid: repeat(7, 38.1mm) / repeat(3, 63.5mm); column-gap: 2.5mm; padding: 15.1mm 7.2mm 0; }
  section + section { break-before: page; }
  article { display: flex; align-items: center; padding: 0 2mm 0 0.5mm; }
  svg { flex: none; width: 29mm; height: 29mm; }
  h2 { margin: 0; font-size: 10pt; }
  dl { margin: 0; }
  dt { margin-top: 1.5mm; }
  dd { margin: 0; font: bold 7.5pt/1.25 ui-monospace, monospace; overflow-wrap: anywhere; }
  @media screen {
    section { content-visibility: auto; contain-intrinsic-size: 196mm 267mm; }
    article { outline: 1px dashed #bbb; }
  }
</style>
`;

/** A serial and a key hold only letters and digits, so they need no HTML escaping. */
async function renderLabel(label: Label): Promise<string> {
  const qrCode = await QRCode.toString(formatLabelUrl(label), { type: 'svg' });
  const fields = `<dt>Serial</dt><dd>${label.serial}</dd><dt>Key</dt><dd>${formatKey(label.key)}</dd>`;
  return `<article>${qrCode}<div><h2>Panelhand</h2><dl>${fields}</dl></div></article>\n`;
}

/** Yields a printable HTML document, one page at a time. */
export async function* renderLabelSheet(labels: Label[]): AsyncGenerator<string> {
  yield DOCUMENT_START;
  for (const pageLabels of chunk(labels, LABELS_PER_PAGE)) {
    const articles = await Promise.all(pageLabels.map(renderLabel));
    yield `<section>\n${articles.join('')}</section>\n`;
  }
}
