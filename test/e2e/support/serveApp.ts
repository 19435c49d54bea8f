import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { memoize } from 'es-toolkit';
import express from 'express';

import { EXPORT_DIRECTORY } from './exportApp';

/** Each page loads 16 MB, so the files are kept in memory. */
const readExportedFile = memoize((filePath) => readFileSync(filePath));

function findExportedFile(urlPath) {
  const filePath = path.join(EXPORT_DIRECTORY, decodeURIComponent(urlPath));
  const isFile = path.extname(filePath) && existsSync(filePath);
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

/** The request handler for the exported app, with index.html for every route. */
export const serveApp = express().use((request, response) => {
  const filePath = findExportedFile(request.path);
  response.type(path.extname(filePath)).end(readExportedFile(filePath));
});
