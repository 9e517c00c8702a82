import {spawnSync} from 'node:child_process';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. Throws with all output when the command fails. */
export const runCommand = (command, commandArguments, workingDirectory) => {
  const {error, status, stdout, stderr} = spawnSync(command, commandArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${path.basename(command)} exited with status ${status}:\n${stdout}${stderr}`,
    );
  }
  return stdout;
};

export const runReactNativeCli = (rootDirectory, cliArguments) =>
  runCommand(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    rootDirectory,
  );
