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
    phone.eventLatencyMs = 2 * SECOND_MS
    phone.openApp(VIDEO_APP)
    phone.advanceTime(2 * SECOND_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `stays visible when an older instance of the resumed activity stops`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
    phone.recordEvent(UsageEventType.STOPPED, VIDEO_APP)
    phone.advanceTime(MINUTE_MS)

    assertEquals(listOf("Dhuhr"), phone.titleChanges)
  }

  @Test
  fun `uncovers when the blocked app is killed without pausing`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
    phone.recordEvent(UsageEventType.STOPPED, VIDEO_APP)
    phone.advanceOnePoll()

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `hides after Close even if the PAUSED event is lost`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `covers an app that is reopened after Close`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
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
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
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
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()
    phone.hasUsageAccess = false
    phone.openApp(NOTES_APP)
    phone.advanceTime(MINUTE_MS)
    phone.hasUsageAccess = true
    phone.advanceOnePoll()

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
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
