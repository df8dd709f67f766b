const { addToMainActivity } = require('./addToMainActivity')

const IMPORTS = ['android.content.Intent', 'java.util.concurrent.CopyOnWriteArraySet']

const MEMBERS = `  // Expo's modules start activities from a thread of their own.
  private val awaitedResults = CopyOnWriteArraySet<Int>()

  @Suppress("DEPRECATION", "OVERRIDE_DEPRECATION")
  override fun startActivityForResult(intent: Intent, requestCode: Int) {
    super.startActivityForResult(intent, requestCode)
    if (requestCode >= 0) awaitedResults.add(requestCode)
  }

  override fun onActivityResult(requestCode: Int, resultCode: Int, data: Intent?) {
    awaitedResults.remove(requestCode)
    super.onActivityResult(requestCode, resultCode, data)
  }

  override fun onDestroy() {
    if (isFinishing) {
      for (requestCode in awaitedResults) {
        reactHost?.onActivityResult(this, requestCode, RESULT_CANCELED, null)
      }
    }
    super.onDestroy()
  }`

/**
 * Expo's libraries for settings pages, the share sheet and the file picker each refuse a new call
 * until the last one has had its result. None comes if Cuepin is swiped out of Recents, and the
 * bubble keeps the process alive. This makes an activity that ends for good cancel those calls.
 */
module.exports = function withCancelledResults(config) {
  return addToMainActivity(config, {
    tag: 'cuepin-cancelled-results',
    imports: IMPORTS,
    members: MEMBERS
  })
}
