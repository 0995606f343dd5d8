// The watcher neither misses an app nor locks the user out when usage events are late or lost.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Test

class UnreliableEventsTest : PhoneTest() {
  @Test
  fun `covers an app whose event becomes readable several polls late`() {
    val phone = startPhone()
    phone.device.eventLatencyMs = 2 * SECOND_MS
    phone.openApp(VIDEO_APP)
    phone.advanceTime(2 * SECOND_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `stays visible when an older instance of the resumed activity stops`() {
    val phone = startPhoneWithCoveredApp()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
    phone.recordEvent(UsageEventType.STOPPED, VIDEO_APP)
    phone.advanceTime(MINUTE_MS)

    assertEquals(listOf("Dhuhr"), phone.titleChanges)
  }

  @Test
  fun `uncovers when the blocked app is killed without pausing`() {
    val phone = startPhoneWithCoveredApp()
    phone.recordEvent(UsageEventType.STOPPED, VIDEO_APP)
    phone.advanceOnePoll()

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `stays hidden after Close even if the PAUSED event is lost`() {
    val phone = startPhoneWithCoveredApp()
    phone.losePauseEvents()
    phone.tapCloseButton()
    phone.advanceOnePoll()
    phone.useApp(NOTES_APP, MINUTE_MS)

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `covers an app that is reopened after Close`() {
    val phone = startPhoneWithCoveredApp()
    phone.tapCloseButton()
    phone.openApp(LAUNCHER)
    phone.advanceOnePoll()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()

    assertEquals(listOf("Dhuhr", null, "Dhuhr"), phone.titleChanges)
  }

  @Test
  fun `ignores an app whose PAUSED event was lost before the phone slept`() {
    val phone = startPhone(DHUHR_MS - HOUR_MS)
    phone.openApp(VIDEO_APP)
    phone.turnScreenOff(recordsPauses = false)
    phone.advanceTo(DHUHR_MS)
    phone.turnScreenOn()

    assertNull(phone.blockScreen)
  }

  @Test
  fun `covers again when the screen turns off and on too quickly for the app to pause`() {
    val phone = startPhoneWithCoveredApp()
    phone.turnScreenOff(recordsPauses = false)
    phone.advanceTime(200)
    phone.turnScreenOn()

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `ignores the app that was open when the battery died`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.rebootDevice()
    phone.advanceOnePoll()

    assertNull(phone.blockScreen)
  }

  @Test
  fun `reads the events that it missed while usage access was revoked`() {
    val phone = startPhoneWithCoveredApp()
    phone.device.hasUsageAccess = false
    phone.openApp(NOTES_APP)
    phone.advanceTime(MINUTE_MS)
    phone.device.hasUsageAccess = true
    phone.advanceTime(DEVICE_CHECK_INTERVAL_MS)

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `covers an app that opened before a revocation of usage access was noticed`() {
    val phone = startPhone()
    phone.device.hasUsageAccess = false
    phone.useApp(VIDEO_APP, 2 * MINUTE_MS)
    phone.device.hasUsageAccess = true
    phone.advanceTime(DEVICE_CHECK_INTERVAL_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `reads the events that moved when the clock was set back`() {
    val phone = startPhone(MAGHRIB_MS - SECOND_MS)
    phone.openApp(VIDEO_APP)
    phone.advanceTime(MINUTE_MS)
    phone.openApp(NOTES_APP)
    phone.advanceTime(MINUTE_MS)
    phone.setClock(DHUHR_MS)

    assertEquals(listOf("Asr", null), phone.titleChanges)
  }
}
