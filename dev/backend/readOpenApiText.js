import { readFileSync } from 'node:fs';
import path from 'node:path';

/** For entry points that run in Node. The preview imports the file instead. */
export function readOpenApiText() {
  return readFileSync(
    path.join(__dirname, '../../server/openapi.yaml'),
    'utf8',
  );
}
