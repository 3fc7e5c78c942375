module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['./scripts/babel-plugin-api-url.js'],
};
