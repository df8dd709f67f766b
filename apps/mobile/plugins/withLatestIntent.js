const { addToMainActivity } = require('./addToMainActivity')

const IMPORTS = ['android.content.Intent', 'expo.modules.shareintent.ExpoShareIntentSingleton']

const MEMBERS = `  private var hasResumed = false

  override fun onPostCreate(savedInstanceState: Bundle?) {
    super.onPostCreate(savedInstanceState)
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) startFrom(Intent(this, javaClass))
  }

  override fun onNewIntent(intent: Intent) {
    if (!hasResumed) startFrom(intent)
    super.onNewIntent(intent)
  }

  override fun onPostResume() {
    super.onPostResume()
    hasResumed = true
  }

  private fun startFrom(latest: Intent) {
    intent = latest
    ExpoShareIntentSingleton.intent = latest
  }`

/**
 * Android restores an ended app with the link or share that first opened it, and then hands over the
 * new one before JavaScript listens. The old one would be handled twice, and the new one, such as
 * the return from signing in, lost. This makes the router and the share library start from the new.
 */
module.exports = function withLatestIntent(config) {
  return addToMainActivity(config, {
    tag: 'cuepin-latest-intent',
    imports: IMPORTS,
    members: MEMBERS
  })
}
