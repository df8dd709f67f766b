const { tailwindTheme } = require('@cuepin/theme')

module.exports = {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: tailwindTheme }
}
