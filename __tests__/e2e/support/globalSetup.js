import {findChromium} from '../../../dev/launchChromium';
import {buildBundle} from '../../../dev/server/bundlePreview';
import {createTemporaryDirectory} from '../../../dev/temporaryDirectory';

/** Bundles the preview once for all workers. */
export default async function globalSetup() {
  findChromium();
  process.env.E2E_BUNDLE_DIRECTORY = createTemporaryDirectory();
  await buildBundle(process.env.E2E_BUNDLE_DIRECTORY);
}
