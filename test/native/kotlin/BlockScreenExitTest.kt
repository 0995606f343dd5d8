// What the block screen's buttons do, also on a phone that drops their activity starts.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test

class BlockScreenExitTest : PhoneTest() {
  private fun coverAppOnXiaomi(): FakePhone {
    val phone = startPhoneWithCoveredApp()
    phone.device.phoneMaker = PhoneMaker.XIAOMI
    phone.dropsActivityStarts = true
    return phone
  }

  @Test
  fun `Close shows the launcher uncovered within one poll`() {
    val phone = startPhoneWithCoveredApp()
    phone.tapCloseButton()
    phone.advanceOnePoll()

    assertEquals(listOf(LAUNCHER), phone.getResumedPackages())
    assertNull(phone.blockScreen)
  }

  @Test
  fun `Open reader shows the reader uncovered even if the PAUSED event is lost`() {
    val phone = startPhoneWithCoveredApp()
    phone.losePauseEvents()
    phone.tapReaderButton()
    phone.advanceOnePoll()

    assertEquals(listOf(OWN_APP), phone.getResumedPackages())
    assertNull(phone.blockScreen)
  }

  @Test
  fun `Close uncovers the launcher when it was already in the foreground`() {
    val phone = startPhoneWithCoveredApp()
    phone.losePauseEvents()
    phone.useApp(LAUNCHER)
    phone.tapCloseButton()
    phone.advanceOnePoll()

    assertNull(phone.blockScreen)
  }

  @Test
  fun `never uncovers the app when the starts of both buttons are dropped`() {
    val phone = coverAppOnXiaomi()
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)
    phone.tapReaderButton()
    phone.advanceTime(MINUTE_MS)

    assertEquals(setOf("Dhuhr"), phone.titleChanges.toSet())
  }

  @Test
  fun `keeps an app covered beside Mawqut in split screen when the start is dropped`() {
    val phone = coverAppOnXiaomi()
    phone.openAppInSplitScreen(OWN_APP)
    phone.advanceTime(SECOND_MS)
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `explains a dropped start after the timeout`() {
    val phone = coverAppOnXiaomi()
    phone.tapCloseButton()
    phone.advanceTime(EXIT_TIMEOUT_MS - 1)
    assertEquals("", phone.blockScreen?.notice)

    phone.advanceOnePoll()
    assertTrue("Home button" in phone.blockScreen?.notice.orEmpty())
  }

  @Test
  fun `omits the explanation when the app is next covered`() {
    val phone = coverAppOnXiaomi()
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)
    phone.useApp(LAUNCHER)
    phone.useApp(VIDEO_APP)

    assertEquals("", phone.blockScreen?.notice)
  }

  @Test
  fun `posts one pop-up notification for repeated dropped starts`() {
    val phone = coverAppOnXiaomi()
    repeat(3) {
      phone.tapCloseButton()
      phone.advanceTime(2 * EXIT_TIMEOUT_MS)
    }

    assertEquals(1, phone.popUpNotificationCount)
  }

  @Test
  fun `posts no pop-up notification on a phone without that permission`() {
    val phone = startPhoneWithCoveredApp()
    phone.dropsActivityStarts = true
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)

    assertEquals(0, phone.popUpNotificationCount)
  }

  @Test
  fun `uncovers on the Home gesture after a dropped start, even if the PAUSED event is lost`() {
    val phone = coverAppOnXiaomi()
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)
    phone.losePauseEvents()
    phone.useApp(LAUNCHER, FAST_POLL_INTERVAL_MS)

    assertNull(phone.blockScreen)
  }

  @Test
  fun `covers an app that stayed resumed behind Recents after a dropped start`() {
    val phone = coverAppOnXiaomi()
    phone.tapCloseButton()
    phone.recordEvent(UsageEventType.RESUMED, LAUNCHER, className = "Recents")
    phone.advanceTime(SECOND_MS)
    phone.recordEvent(UsageEventType.PAUSED, LAUNCHER, className = "Recents")
    phone.advanceTime(PAUSE_GRACE_PERIOD_MS)

    assertNotNull(phone.blockScreen)
  }
}
