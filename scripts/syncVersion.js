// Writes the version of package.json into both phone projects and app.json.
import fs from 'node:fs';
import path from 'node:path';

import {getVersionedFiles} from './nativeVersion';
import {ROOT_DIRECTORY} from './projectFiles';

for (const {relativePath, text} of getVersionedFiles(ROOT_DIRECTORY)) {
  fs.writeFileSync(path.join(ROOT_DIRECTORY, relativePath), text);
}
