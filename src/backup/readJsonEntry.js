import {BackupError} from './BackupError';
import {readZipEntry} from './zip/readZipEntry';

const MAX_SEQUENCE_LENGTH = 4;
const LAST_SEQUENCE_PATTERN = /[\xc0-\xff][\x80-\xbf]*$/;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

/** Hermes has no TextDecoder. This decodes natively and throws on malformed UTF-8. */
const decodeUtf8 = binary => decodeURIComponent(escape(binary));

/** Returns the multi-byte sequence that ends `binary`, which the next chunk may complete. */
function getLastSequence(binary) {
  const tail = binary.slice(-MAX_SEQUENCE_LENGTH);
  return tail.match(LAST_SEQUENCE_PATTERN)?.[0] ?? '';
}

/**
 * Parses an entry as JSON in UTF-8. It is decoded chunk by chunk, because
 * `escape` triples most of its input.
 * @param {(fraction: number) => void} onProgress May throw to cancel.
 */
export async function readJsonEntry(file, entry, onProgress) {
  let text = '';
  let remainder = '';
  let readSize = 0;
  try {
    await readZipEntry(file, entry, base64 => {
      const chunk = atob(base64);
      const binary = remainder + chunk;
      remainder = getLastSequence(binary);
      text += decodeUtf8(binary.slice(0, binary.length - remainder.length));
      readSize += chunk.length;
      onProgress(readSize / entry.size);
    });
    text += decodeUtf8(remainder);
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    if (error instanceof URIError || error instanceof SyntaxError) {
      throw new BackupError(
        'unreadableData',
        `${entry.name} is not JSON in UTF-8: ${error.message}`,
      );
    }
    throw error;
  }
}
