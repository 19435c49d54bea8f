import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseSerials } from './parseSerials';

const EQUIVALENT_FILES = {
  'one column': 'serial\nPH0001\nPH0002\n',
  'no header': 'PH0001\nPH0002',
  'other columns': 'model,serial,note\nT7,PH0001,"a, b"\nT7,PH0002,"two\nlines"\n',
  semicolons: 'model;serial\nT7, wide;PH0001\nT7;PH0002\n',
  tabs: 'model\tserial\nT7\tPH0001\nT7\tPH0002\n',
  'quoted cells and semicolons': '"serial";"model"\n"PH0001";"T7"\n"PH0002";"T7"\n',
  'a BOM and CRLF': '\ufeffserial\r\nPH0001\r\nPH0002\r\n',
  'mixed line endings': 'serial\r\nPH0001\nPH0002\r',
  'another spelling of the heading': ' Serial No. \nPH0001\nPH0002\n',
  'a Chinese heading': '型号,序列号\nT7,PH0001\nT7,PH0002\n',
  'blank rows': '\nserial;model\n;\nPH0001;T7\n  \nPH0002;T7\n;\n',
  'title rows': 'Batch 7, January\n\nmodel;serial\nT7;PH0001\nT7;PH0002\n',
  'a title that reads like the heading': 'Serial numbers\nBatch 7\nmodel;SN\nT7;PH0001\nT7;PH0002',
  'a sep= line': 'sep=;\nserial;model\nPH0001;T7\nPH0002;T7\n',
  'a repeated header': 'serial\nPH0001\nserial\nPH0002\n',
  'trailing delimiters': 'serial,,\nPH0001,,\nPH0002,,\n',
  'serials as people type them': 'serial\n ph-0001 \nＰＨ 0002\n',
};

const INVALID_FILES = [
  ['a bad serial', 'Title\n\nserial\nPH0001\nPH/2\n', /^Row 5: "PH\/2" is not a serial/],
  ['a repeated serial', 'serial\nPH0001\nPH0002\nph-0001\n', /^Row 4: PH0001 repeats row 2/],
  ['an empty serial', 'serial,model\nPH0001,T7\n,T7\n', /^Row 3: the serial is empty/],
  ['a rounded number', 'serial\n1.23457E+11\n', /^Row 2: .* rounded by a spreadsheet/],
  ['a totals row', 'serial,count\nPH0001,1\nTotal,1\n', /^Row 3: "Total" is not a serial/],
  ['a footnote', 'serial\nPH0001\nPage 1 of 1\n', /^Row 3: "Page 1 of 1" is not a serial/],
  ['two serials in a row', 'serial\nPH0001,PH0002\n', /^Row 2: it has more cells/],
  ['an unclosed quote', 'serial,size\nPH0001,"7\nPH0002,10\n', /^Row 2: Quoted field/],
  ['several problems', 'serial\nPH1\nPH0002\nPH3\n', /^Row 2: .*\nRow 4: /],
  ['no serial column', 'model,code\nT7,PH0001\n', /no column headed "serial"/],
  ['UTF-16 text', Buffer.from('\ufeffserial\r\nPH0001', 'utf16le').toString(), /CSV \(UTF-8\)/],
  ['only a header', 'serial\n', /no serial below its header/],
  ['no content', '', /no column headed "serial"/],
];

for (const [description, text] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${description} gives the clean serials`, () => {
    assert.deepEqual(parseSerials(text), ['PH0001', 'PH0002']);
  });
}

for (const [description, text, message] of INVALID_FILES) {
  test(`a file with ${description} is refused with the cause`, () => {
    assert.throws(() => parseSerials(text), { message });
  });
}

test('a numeric serial keeps its leading zeros', () => {
  assert.deepEqual(parseSerials('serial\n000123\n'), ['000123']);
});

test('the error lists 20 problems and counts the rest', () => {
  assert.throws(() => parseSerials(`serial\n${'?\n'.repeat(25)}`), {
    message: /Row 21: .*\n5 more rows have problems\.$/,
  });
});
