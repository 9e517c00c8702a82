// Hermes interprets JavaScript, so a loop over every byte of every photo would
// dominate a backup. CRC-32 is linear: the register after a block is the XOR of
// what each part of the block, and the previous register, contribute on their own.
// Those contributions are tabulated here for pairs of base64 characters.
import CRC32 from 'crc-32';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const PAIRS_PER_BLOCK = 8;
const ZERO_PAIR = 'AA';
const ZERO_BLOCK = ZERO_PAIR.repeat(PAIRS_PER_BLOCK);

let tables = null;

/** The register is the complement of the checksum. */
const advanceRegister = (register, base64) =>
  ~CRC32.bstr(atob(base64), ~register);

function encodePairs(text) {
  const {buffer, byteOffset, length} = new TextEncoder().encode(text);
  return new Uint16Array(buffer, byteOffset, length / 2);
}

function createPairTable(pairIndex) {
  const table = new Int32Array(2 ** 16);
  for (const first of ALPHABET) {
    for (const second of ALPHABET) {
      const block = (ZERO_PAIR.repeat(pairIndex) + first + second).padEnd(
        ZERO_BLOCK.length,
        ZERO_PAIR,
      );
      table[encodePairs(first + second)[0]] = advanceRegister(0, block);
    }
  }
  return table;
}

function createRegisterTable(byteIndex) {
  return new Int32Array(256).map((_, byte) =>
    advanceRegister(byte << (8 * byteIndex), ZERO_BLOCK),
  );
}

/** Continues the unsigned CRC-32 `crc` over the bytes that `base64` encodes, without decoding them. */
export function updateCrc(crc, base64) {
  tables ??= {
    pairs: [...Array(PAIRS_PER_BLOCK).keys()].map(createPairTable),
    register: [0, 1, 2, 3].map(createRegisterTable),
  };
  const [pair0, pair1, pair2, pair3, pair4, pair5, pair6, pair7] = tables.pairs;
  const [byte0, byte1, byte2, byte3] = tables.register;
  const pairs = encodePairs(base64);
  // The last block may be short or padded, so it is decoded instead.
  const lastBlockLimit = pairs.length - PAIRS_PER_BLOCK;
  let register = ~crc;
  let index = 0;
  for (; index < lastBlockLimit; index += PAIRS_PER_BLOCK) {
    register =
      byte0[register & 0xff] ^
      byte1[(register >> 8) & 0xff] ^
      byte2[(register >> 16) & 0xff] ^
      byte3[register >>> 24] ^
      pair0[pairs[index]] ^
      pair1[pairs[index + 1]] ^
      pair2[pairs[index + 2]] ^
      pair3[pairs[index + 3]] ^
      pair4[pairs[index + 4]] ^
      pair5[pairs[index + 5]] ^
      pair6[pairs[index + 6]] ^
      pair7[pairs[index + 7]];
  }
  return ~advanceRegister(register, base64.slice(index * 2)) >>> 0;
}
