// The preset is the copy that the installed Expo SDK depends on, so the two versions always agree.
const expoPreset = require.resolve("babel-preset-expo", { paths: [require.resolve("expo")] });

module.exports = { presets: [expoPreset] };
