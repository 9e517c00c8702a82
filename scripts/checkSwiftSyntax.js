// Usage: checkSwiftSyntax.js TOOLS_DIRECTORY FILE...
// .ci/check-syntax installs the parser in TOOLS_DIRECTORY, outside the app's dependencies.
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const [toolsDirectory, ...sourcePaths] = process.argv.slice(2);
const requireTool = createRequire(path.resolve(toolsDirectory, 'package.json'));
const Parser = requireTool('tree-sitter');

const parser = new Parser();
parser.setLanguage(requireTool('tree-sitter-swift'));

const findInnermostError = node => {
  const child = node.children.find(candidate => candidate.hasError);
  return child ? findInnermostError(child) : node;
};

for (const sourcePath of sourcePaths) {
  const {rootNode} = parser.parse(fs.readFileSync(sourcePath, 'utf8'));
  if (rootNode.hasError) {
    const {row, column} = findInnermostError(rootNode).startPosition;
    console.error(`${sourcePath}:${row + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
