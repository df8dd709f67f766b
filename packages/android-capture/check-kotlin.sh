#!/bin/sh
# Lints all of the Kotlin, then compiles and tests the part that imports nothing from Android.
# Needs ktlint, kotlinc and java on the PATH. JUNIT_CLASSPATH defaults to Debian's JUnit 4.
set -eu
cd "$(dirname "$0")/android"

junit=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar}
package=java/app/cuepin/capture
jar=build/host-waker-test.jar

ktlint 'src/**/*.kt'
kotlinc -Werror -include-runtime -classpath "$junit" -d "$jar" \
  "src/main/$package/HostWaker.kt" "src/test/$package/HostWakerTest.kt"
java -classpath "$jar:$junit" org.junit.runner.JUnitCore app.cuepin.capture.HostWakerTest
