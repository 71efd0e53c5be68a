// For Jest. Metro applies the same preset by itself.
module.exports = { presets: ['babel-preset-expo'] };
