import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import plist from 'plist';

import {readText} from '../projectFiles';

export const readXml = (rootDirectory, relativePath) => {
  const text = readText(rootDirectory, relativePath);
  const parser = new DOMParser({onError: onWarningStopParsing});
  try {
    return parser.parseFromString(text, 'text/xml');
  } catch (error) {
    throw new Error(`${relativePath} is not valid XML: ${error.message}`, {
      cause: error,
    });
  }
};

export const readPlist = (rootDirectory, relativePath) => {
  // plist.parse recovers from malformed XML, which Xcode rejects.
  readXml(rootDirectory, relativePath);
  return plist.parse(readText(rootDirectory, relativePath));
};

export const getElements = (node, tagName) =>
  Array.from(node.getElementsByTagName(tagName));

/** Returns the first capture group of every match of the global `pattern`. */
export const getCaptures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);
