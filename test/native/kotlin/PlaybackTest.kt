// A covered video stops, and does not play on after the block screen is left.
package expo.modules.shield.core

import org.junit.Assert.assertFalse
import org.junit.Test

class PlaybackTest : PhoneTest() {
  private fun playVideoUntilDhuhr(): FakePhone {
    val phone = startPhone(DHUHR_MS - MINUTE_MS)
    phone.openApp(VIDEO_APP)
    phone.playVideo()
    phone.advanceTo(DHUHR_MS)
    return phone
  }

  @Test
  fun `stops a video that is playing at prayer time`() {
    assertFalse(playVideoUntilDhuhr().videoPlayer.isPlaying())
  }

  @Test
  fun `stops a video that starts under the block screen`() {
    val phone = startPhoneWithCoveredApp()
    phone.playVideo()
    phone.advanceOnePoll()

    assertFalse(phone.videoPlayer.isPlaying())
  }

  @Test
  fun `Close does not send the video to picture-in-picture`() {
    val phone = playVideoUntilDhuhr()
    phone.tapCloseButton()

    assertFalse(phone.videoPlayer.isInPictureInPicture)
  }

  @Test
  fun `Open reader does not send the video to picture-in-picture`() {
    val phone = playVideoUntilDhuhr()
    phone.tapReaderButton()

    assertFalse(phone.videoPlayer.isInPictureInPicture)
  }

  @Test
  fun `the video does not resume when the block screen gives up audio focus`() {
    val phone = playVideoUntilDhuhr()
    phone.tapReaderButton()
    phone.advanceOnePoll()

    assertFalse(phone.hasAudioFocus)
    assertFalse(phone.videoPlayer.isPlaying())
  }
}
