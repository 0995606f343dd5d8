// A video app's player, which follows Android's rules for audio focus and picture-in-picture.
package expo.modules.shield.core

private const val AUDIOFOCUS_GAIN = 1
private const val FLAG_ACTIVITY_NO_USER_ACTION = 262144

class FakeVideoPlayer {
  var isInPictureInPicture = false
    private set

  private var isStarted = false
  private var isWaitingForFocus = false

  fun isPlaying() = isStarted && !isWaitingForFocus

  fun startPlayback() {
    isStarted = true
    isWaitingForFocus = false
  }

  /** Another app's permanent gain stops playback. A transient one only suspends it. */
  fun handleFocusRequest(focusGain: Int) {
    if (focusGain == AUDIOFOCUS_GAIN) isStarted = false else isWaitingForFocus = true
  }

  fun handleFocusReturn() {
    isWaitingForFocus = false
  }

  /** A start that counts as the user's calls onUserLeaveHint, also while playback is stopped. */
  fun handleOtherActivityStart(intentFlags: Int) {
    if (intentFlags and FLAG_ACTIVITY_NO_USER_ACTION == 0) isInPictureInPicture = true
  }
}
