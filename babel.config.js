module.exports = {
  presets: ['babel-preset-expo'],
  // app.json enables React Compiler for Metro only.
  env: { test: { plugins: ['babel-plugin-react-compiler'] } },
};
