const path = require("node:path");
const { transformSync } = require("esbuild");

const LOADERS = { ".ts": "ts", ".tsx": "tsx" };

/** Converts packages that need no Babel plugin to CommonJS, many times faster than Babel does. */
module.exports = {
  process: (source, filename) => ({
    code: transformSync(source, {
      loader: LOADERS[path.extname(filename)] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      supported: { "dynamic-import": false },
    }).code,
  }),
};
