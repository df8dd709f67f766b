const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** Shrinking a release with R8 can run out of the 2 GB that Expo's template gives Gradle. */
module.exports = function withGradleMemory(config) {
  return withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'org.gradle.jvmargs',
      '-Xmx4g -XX:MaxMetaspaceSize=1g'
    )
    return project
  })
}
