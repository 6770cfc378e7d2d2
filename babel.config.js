// Metro needs no config of its own here; Jest does.
module.exports = { presets: ['babel-preset-expo'] };
