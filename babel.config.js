module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@': './app' } }],
    ['transform-inline-environment-variables', { include: ['API_URL'] }],
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
