const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins')

/** Puts Kotlin members at the top of the class. A later prebuild finds them again by their tag. */
exports.addToMainActivity = function addToMainActivity(config, { tag, imports, members }) {
  return withMainActivity(config, (project) => {
    const activity = project.modResults
    activity.contents = CodeGenerator.mergeContents({
      tag,
      src: AndroidConfig.CodeMod.addImports(activity.contents, imports, false),
      newSrc: members,
      anchor: /^class MainActivity/,
      offset: 1,
      comment: '  //'
    }).contents
    return project
  })
}
