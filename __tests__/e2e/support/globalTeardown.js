import {removeDirectory} from '../../../dev/temporaryDirectory';

export default function globalTeardown() {
  removeDirectory(process.env.E2E_BUNDLE_DIRECTORY);
}
