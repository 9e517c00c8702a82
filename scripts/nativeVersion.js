import {PATHS, readJson, readText} from './projectFiles';

/** Both stores need an increasing integer: version 1.2.3 is build 10203. */
export const getBuildNumber = version => {
  const match = /^(\d+)\.(\d{1,2})\.(\d{1,2})$/.exec(version);
  if (!match) {
    throw new Error(
      `Invalid version "${version}": expected MAJOR.MINOR.PATCH with MINOR and PATCH below 100`,
    );
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 10000 + minor * 100 + patch;
};

/** Returns the text of each file that holds the version, with the version of package.json applied. */
export const getVersionedFiles = rootDirectory => {
  const {version} = readJson(rootDirectory, 'package.json');
  const buildNumber = getBuildNumber(version);
  return [
    {
      relativePath: PATHS.appGradle,
      text: readText(rootDirectory, PATHS.appGradle)
        .replace(/(?<=versionCode )\d+/, buildNumber)
        .replace(/(?<=versionName ")[^"]+/, version),
    },
    {
      relativePath: PATHS.xcodeProject,
      text: readText(rootDirectory, PATHS.xcodeProject)
        .replace(/(?<=CURRENT_PROJECT_VERSION = )[^;]+/g, buildNumber)
        .replace(/(?<=MARKETING_VERSION = )[^;]+/g, version),
    },
    {
      relativePath: PATHS.appJson,
      text: readText(rootDirectory, PATHS.appJson).replace(
        /(?<="version": ")[^"]+/,
        version,
      ),
    },
  ];
};
