module.exports = {
  ...require('../../apps/mobile/tailwind.config'),
  content: ['../../apps/mobile/{app,src}/**/*.{ts,tsx}', '../phone/*.tsx', './src/*.tsx']
}
