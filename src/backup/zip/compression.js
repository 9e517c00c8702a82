// react-zlib-js accepts only the Buffer of the `buffer` package; the trailing slash selects it in Node too.
import {Buffer} from 'buffer/';
import zlib from 'react-zlib-js';

import {BackupError} from '../BackupError';

/** Deflates one chunk on its own. The results for consecutive chunks concatenate into one stream. */
export function deflateChunk(bytes, {isLast}) {
  return zlib.deflateRawSync(Buffer.from(bytes), {
    level: zlib.Z_BEST_SPEED,
    finishFlush: isLast ? zlib.Z_FINISH : zlib.Z_SYNC_FLUSH,
  });
}

/**
 * Inflates one entry. `write(base64)` and `finish()` resolve to the output so
 * far, as base64. Output beyond `entry.size` is never kept, so an entry that
 * understates its size cannot exhaust the memory.
 */
export function createInflater(entry) {
  const stream = zlib.createInflateRaw();
  const chunks = [];
  let outputSize = 0;
  let streamError = null;

  stream.on('data', chunk => {
    outputSize += chunk.length;
    if (outputSize <= entry.size) {
      chunks.push(chunk);
    }
  });
  const closed = new Promise(resolve => {
    stream.on('end', resolve);
    stream.on('error', error => {
      streamError = error;
      resolve();
    });
  });

  function takeOutput() {
    if (streamError || outputSize > entry.size) {
      const cause = streamError?.message ?? `more than ${entry.size} bytes`;
      throw new BackupError(
        'damaged',
        `Cannot inflate entry ${entry.name}: ${cause}`,
      );
    }
    return Buffer.concat(chunks.splice(0)).toString('base64');
  }

  return {
    async write(base64) {
      const written = new Promise(resolve =>
        stream.write(Buffer.from(base64, 'base64'), resolve),
      );
      await Promise.race([written, closed]);
      return takeOutput();
    },
    async finish() {
      stream.end();
      await closed;
      return takeOutput();
    },
  };
}
