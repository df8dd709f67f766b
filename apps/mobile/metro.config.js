const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// Paper and toastify treat icon sets as optional, and bundle the font of each one that they find.
const UNUSED_ICON_SETS = /@expo[\\/]vector-icons[\\/](?!Feather|MaterialIcons)[A-Z]\w+\.js$/

const config = getDefaultConfig(__dirname)
config.resolver.blockList.push(UNUSED_ICON_SETS)

module.exports = withNativeWind(config, { input: 'global.css', inlineRem: 16 })
