/** Babel options for code that runs in Node: converts only the module syntax. */
module.exports = {
  configFile: false,
  presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
};
