import fs from 'node:fs';

import {readJson, readText} from '../projectFiles';

const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

/** Joins hard-wrapped lines, so that paragraphs wrap at the width of the screen. */
export const unwrapLines = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const getAuthorName = author =>
  (author?.name ?? author)?.replace(/\s*[<(].*/, '');

const getSourceUrl = ({repository}) =>
  (repository?.url ?? repository)
    ?.replace(/^(?:github:)?(?=[\w-]+\/)/, 'https://github.com/')
    .replace(/^.*github\.com[:/]/, 'https://github.com/')
    .replace(/\.git$/, '');

/** A package that declares MIT but ships no file gets the standard text under its author's name. */
const readLicenceText = (packageDirectory, {name, license, author}) => {
  const fileName = fs
    .readdirSync(packageDirectory)
    .find(entry => LICENCE_FILE_PATTERN.test(entry));
  if (fileName) {
    return readText(packageDirectory, fileName);
  }
  const authorName = getAuthorName(author);
  if (license !== 'MIT' || !authorName) {
    throw new Error(
      `Package ${name} has no licence file (license ${license}, author ${authorName})`,
    );
  }
  const terms = readText(__dirname, 'mit.txt');
  return `MIT License\n\nCopyright (c) ${authorName}\n\n${terms}`;
};

export const readPackageLicence = packageDirectory => {
  const manifest = readJson(packageDirectory, 'package.json');
  return {
    name: manifest.name,
    version: manifest.version,
    licence: manifest.license,
    sourceUrl: getSourceUrl(manifest),
    text: unwrapLines(readLicenceText(packageDirectory, manifest)),
  };
};
