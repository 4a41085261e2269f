const JEST_OPTIONS = {
  // Jest transforms and evaluates only the modules that a test uses. Testing Library registers
  // hooks when it loads, which Jest forbids inside a test.
  lazyImports: (specifier) => specifier !== '@testing-library/react-native',
  // Metro uses this profile for Hermes. The default profile has more, and slower, transforms.
  unstable_transformProfile: 'hermes-stable',
};

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? JEST_OPTIONS : {}]],
  // Weather icons are imported as SVG text, so that each theme can recolor them.
  plugins: [['inline-import', { extensions: ['.svg'] }]],
});
