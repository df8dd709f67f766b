module.exports = {
  ...require('@cuepin/mobile/tailwind.config'),
  content: ['../../apps/mobile/{app,src}/**/*.{ts,tsx}', '../phone/*.tsx', './src/*.tsx']
}
