import CRC32 from 'crc-32';
import fc from 'fast-check';

import {updateCrc} from '../../src/backup/zip/updateCrc';

test('gives the standard check value', () => {
  expect(updateCrc(0, btoa('123456789'))).toBe(0xcbf43926);
});

test('equals crc-32 over any sequence of chunks', () => {
  const chunk = fc.uint8Array({maxLength: 300, size: 'max'});
  const property = fc.property(fc.array(chunk), chunks => {
    const crc = chunks
      .map(bytes => Buffer.from(bytes).toString('base64'))
      .reduce(updateCrc, 0);

    expect(crc).toBe(CRC32.buf(Buffer.concat(chunks)) >>> 0);
  });

  fc.assert(property, {seed: 7, numRuns: 300});
});
