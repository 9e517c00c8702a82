// Hermes interprets JavaScript, so the checksum is nearly the whole cost of a
// backup, and `CRC32.bstr(atob(base64))` takes over twice as long as this module.
// CRC-32 is linear: the register after a block is the XOR of what each part of the
// block, and the previous register, contribute on their own. crc-32 computes those
// contributions, which are tabulated here for pairs of base64 characters.
import CRC32 from 'crc-32';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const PAIRS_PER_BLOCK = 16;
const ZERO_CHARACTER = 'A';
const ZERO_BLOCK = ZERO_CHARACTER.repeat(2 * PAIRS_PER_BLOCK);

let tables = null;

/** The register is the complement of the checksum. */
const advanceRegister = (register, base64) =>
  ~CRC32.bstr(atob(base64), ~register);

/** Returns `[character code, contribution]` for each character at `index` of a block. */
function listContributions(index) {
  return [...ALPHABET].map(character => {
    const block =
      ZERO_BLOCK.slice(0, index) + character + ZERO_BLOCK.slice(index + 1);
    return [character.charCodeAt(0), advanceRegister(0, block)];
  });
}

/** The table's index is the pair's two character codes as a little-endian integer. */
function createPairTable(pairIndex) {
  const table = new Int32Array(2 ** 15);
  const secondContributions = listContributions(2 * pairIndex + 1);
  for (const [firstCode, first] of listContributions(2 * pairIndex)) {
    for (const [secondCode, second] of secondContributions) {
      table[firstCode | (secondCode << 8)] = first ^ second;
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
  const [pair8, pair9, pair10, pair11, pair12, pair13, pair14, pair15] =
    tables.pairs.slice(8);
  const [byte0, byte1, byte2, byte3] = tables.register;
  const {buffer, byteOffset, length} = new TextEncoder().encode(base64);
  const pairs = new Uint16Array(buffer, byteOffset, length / 2);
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
      pair7[pairs[index + 7]] ^
      pair8[pairs[index + 8]] ^
      pair9[pairs[index + 9]] ^
      pair10[pairs[index + 10]] ^
      pair11[pairs[index + 11]] ^
      pair12[pairs[index + 12]] ^
      pair13[pairs[index + 13]] ^
      pair14[pairs[index + 14]] ^
      pair15[pairs[index + 15]];
  }
  return ~advanceRegister(register, base64.slice(index * 2)) >>> 0;
}
