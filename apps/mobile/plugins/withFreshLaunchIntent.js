const { withMainActivity } = require('expo/config-plugins');

const TAG = '// withFreshLaunchIntent';

/**
 * Android hands the task's first intent to an activity that it restores or
 * reopens from Recents, which would repeat an old share or invite link.
 */
const DISCARD_REPLAYED_INTENT = `${TAG}
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setClass(this, javaClass)
    }
    `;

/**
 * A link or share that restores the activity arrives here before JavaScript
 * runs, so it is stored where the app looks for a launch intent: the activity
 * for `Linking.getInitialURL`, and the singleton for expo-share-intent, which
 * itself fills it in `onCreate` only.
 */
const STORE_NEW_INTENT = `private var hasResumed = false

  override fun onResume() {
    super.onResume()
    hasResumed = true
  }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
    if (!hasResumed && intent.type != null) {
      expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    }
  }

  `;

function insertBefore(source, anchor, insertion) {
    if (!source.includes(anchor)) {
        throw new Error(`MainActivity.kt does not contain "${anchor}"`);
    }
    return source.replace(anchor, insertion + anchor);
}

/** Makes the Android app handle each share and invite link once. */
module.exports = function withFreshLaunchIntent(config) {
    return withMainActivity(config, (activityConfig) => {
        const activity = activityConfig.modResults;
        // A prebuild without --clean runs on its own earlier output.
        if (!activity.contents.includes(TAG)) {
            activity.contents = insertBefore(
                insertBefore(
                    activity.contents,
                    'super.onCreate(',
                    DISCARD_REPLAYED_INTENT
                ),
                'override fun onCreate(',
                STORE_NEW_INTENT
            );
        }
        return activityConfig;
    });
};
