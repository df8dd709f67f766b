module.exports = require('@cuepin/mobile/babel.config')
