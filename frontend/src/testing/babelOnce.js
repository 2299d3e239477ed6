/** babel-jest, compiling a file once for both phones unless it reads the one setting that Babel inlines for each. */
const babelJest = require("babel-jest");

const compiled = new Map();

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, settings) {
      const key = source.includes("EXPO_OS") ? `${options.caller.platform} ${path}` : path;
      if (compiled.get(key)?.source !== source)
        compiled.set(key, { source, output: babel.process(source, path, settings) });
      return compiled.get(key).output;
    },
  };
};
