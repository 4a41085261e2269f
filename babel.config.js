module.exports = {
  presets: ['babel-preset-expo'],
  // Weather icons are imported as SVG text, so that each theme can recolor them.
  plugins: [['inline-import', { extensions: ['.svg'] }]],
};
