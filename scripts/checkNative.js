// Checks what can be checked of the phone projects without the vendors' SDKs.
import {checkAndroidManifests} from './nativeChecks/checkAndroidManifests';
import {checkAppName} from './nativeChecks/checkAppName';
import {checkAutolinking} from './nativeChecks/checkAutolinking';
import {checkBillingNames} from './nativeChecks/checkBillingNames';
import {checkPatches} from './nativeChecks/checkPatches';
import {checkPropertyLists} from './nativeChecks/checkPropertyLists';
import {checkReleaseBundle} from './nativeChecks/checkReleaseBundle';
import {checkVersion} from './nativeChecks/checkVersion';
import {checkXcodeProject} from './nativeChecks/checkXcodeProject';
import {ROOT_DIRECTORY} from './projectFiles';

/** A check takes the root directory and returns a list of problems, or throws. */
const CHECKS = {
  Version: checkVersion,
  'App name': checkAppName,
  'Xcode project': checkXcodeProject,
  'Property lists': checkPropertyLists,
  'Android manifests': checkAndroidManifests,
  'Billing names': checkBillingNames,
  Patches: checkPatches,
  Autolinking: checkAutolinking,
  'Android bundle': directory => checkReleaseBundle(directory, 'android'),
  'iOS bundle': directory => checkReleaseBundle(directory, 'ios'),
};

const runCheck = check => {
  try {
    return check(ROOT_DIRECTORY);
  } catch (error) {
    return [error.message];
  }
};

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
