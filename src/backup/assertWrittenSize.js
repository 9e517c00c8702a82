/**
 * An append can succeed without the file being whole: Android may empty the
 * cache meanwhile, and iOS ignores a file that it cannot open.
 */
export async function assertWrittenSize(fileSystem, path, expectedSize) {
  const size = await fileSystem.getFileSize(path);
  if (size !== expectedSize) {
    throw new Error(`${path} has ${size} bytes; expected ${expectedSize}`);
  }
}
