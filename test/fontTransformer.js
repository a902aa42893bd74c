/** Makes a `.ttf` import evaluate to its path, which the test font service reads. */
module.exports = {
  process: (_source, path) => ({
    code: `module.exports = ${JSON.stringify(path)};`,
  }),
};
