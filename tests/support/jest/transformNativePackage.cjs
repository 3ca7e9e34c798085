const { createHash, randomUUID } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest").default;

const INLINE_SOURCE_MAP = /\n\/\/# sourceMappingURL=.*$/;
const PRESET_VERSIONS = ["babel-preset-expo", "react-native", "react-native-worklets"].map(
  (name) => require(`${name}/package.json`).version,
);

function getCacheKey(source, filename, { config, transformerConfig }) {
  const inputs = [
    PRESET_VERSIONS,
    transformerConfig,
    path.relative(config.rootDir, filename),
    source,
  ];
  return createHash("sha1").update(JSON.stringify(inputs)).digest("hex");
}

/**
 * Runs Babel on React Native packages. Jest's own cache is per project and per checkout, and
 * filling it takes about a minute, so the results also go into a cache that all of them share.
 */
function transformSource(source, filename, options) {
  const directory = path.join(options.config.cacheDirectory, "native-packages");
  const cacheFile = path.join(directory, getCacheKey(source, filename, options));
  if (fs.existsSync(cacheFile)) return { code: fs.readFileSync(cacheFile, "utf8") };

  const babel = babelJest.createTransformer({ ...options.transformerConfig, retainLines: true });
  const output = babel.process(source, filename, options);
  const code = output.code.replace(INLINE_SOURCE_MAP, "");
  // Renamed into position, so that another worker never reads half a file.
  const temporaryFile = path.join(directory, randomUUID());
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(temporaryFile, code);
  fs.renameSync(temporaryFile, cacheFile);
  return { code };
}

module.exports = { getCacheKey, process: transformSource };
