import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const createTemporaryDirectory = () =>
  fs.mkdtempSync(path.join(os.tmpdir(), 'shineproof-'));

export const removeDirectory = directory =>
  fs.rmSync(directory, {recursive: true, force: true});
