import path from 'node:path';

import {PATHS, hasFile, listFiles, readJson, readText} from '../projectFiles';
import {compareSets, compareValues, findMissing} from './comparisons';
import {getCaptures, getElements, readXml} from './parsers';

const INTENDED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'com.android.vending.BILLING',
];
const EXTRACTION_RULES_PATH = `${PATHS.androidResources}/xml/data_extraction_rules.xml`;
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const listLibraryManifests = rootDirectory =>
  Object.keys(readJson(rootDirectory, 'package.json').dependencies)
    .flatMap(name =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
        fileName => `node_modules/${name}/android/src/main/${fileName}`,
      ),
    )
    .filter(manifestPath => hasFile(rootDirectory, manifestPath));

/** Merges as Gradle does, except that Maven dependencies' manifests are unavailable. */
const getReleasePermissions = rootDirectory => {
  const permissions = new Set();
  const elements = [
    ...listLibraryManifests(rootDirectory),
    PATHS.mainManifest,
    PATHS.releaseManifest,
  ].flatMap(manifestPath =>
    getElements(readXml(rootDirectory, manifestPath), 'uses-permission'),
  );
  for (const element of elements) {
    const name = element.getAttribute('android:name');
    if (element.getAttribute('tools:node') === 'remove') {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  return [...permissions];
};

const checkBackupExclusion = rootDirectory => {
  const manifest = readXml(rootDirectory, PATHS.mainManifest);
  const [application] = getElements(manifest, 'application');
  const compareAttribute = (name, expected) =>
    compareValues(name, application.getAttribute(name), expected);
  const rules = readXml(rootDirectory, EXTRACTION_RULES_PATH);
  const getExcludedDomains = tagName =>
    getElements(rules, tagName)
      .flatMap(section => getElements(section, 'exclude'))
      .map(rule => rule.getAttribute('domain'));
  return [
    ...compareAttribute('android:allowBackup', 'false'),
    ...compareAttribute(
      'android:dataExtractionRules',
      '@xml/data_extraction_rules',
    ),
    ...['cloud-backup', 'device-transfer'].flatMap(tagName =>
      findMissing(
        `Domains excluded from ${tagName}`,
        getExcludedDomains(tagName),
        DATA_DOMAINS,
      ),
    ),
  ];
};

/** Returns the `type/name` of each resource that the file defines. */
const getResourceNames = (rootDirectory, resourcePath) => {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(resourcePath).name}`];
  }
  const {documentElement} = readXml(rootDirectory, resourcePath);
  return Array.from(documentElement.childNodes)
    .filter(node => node.nodeType === node.ELEMENT_NODE)
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
};

const checkResourceReferences = rootDirectory => {
  const listResources = pattern =>
    listFiles(rootDirectory, PATHS.androidResources, pattern);
  const definedNames = listResources(/\.(xml|png)$/).flatMap(resourcePath =>
    getResourceNames(rootDirectory, resourcePath),
  );
  return [PATHS.mainManifest, ...listResources(/\.xml$/)].flatMap(xmlPath => {
    readXml(rootDirectory, xmlPath);
    // AppCompat defines the resources whose names start with abc_.
    const referencedNames = getCaptures(
      readText(rootDirectory, xmlPath),
      /@(\w+\/(?!abc_)\w+)/g,
    );
    return findMissing(xmlPath, definedNames, referencedNames);
  });
};

export const checkAndroidManifests = rootDirectory => [
  ...compareSets(
    'Release permissions',
    getReleasePermissions(rootDirectory),
    INTENDED_RELEASE_PERMISSIONS,
  ),
  ...checkBackupExclusion(rootDirectory),
  ...checkResourceReferences(rootDirectory),
];
