// The watcher polls only during a lock on an unlocked phone, and fast only when an app may open.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Test

class PollingTest : PhoneTest() {
  private fun startPhoneOnKeyguard(): FakePhone {
    val phone = startPhone()
    phone.useApp(NOTES_APP)
    phone.device.resetCounts()
    phone.turnScreenOff()
    phone.turnScreenOn(showsKeyguard = true)
    return phone
  }

  @Test
  fun `does not poll before a lock starts`() {
    val phone = startPhone(DHUHR_MS - HOUR_MS)
    phone.advanceTo(DHUHR_MS - 1)

    assertEquals(0, phone.device.getQueryCount())
  }

  @Test
  fun `stops polling once the prayer is unlocked`() {
    val phone = startPhone()
    phone.device.resetCounts()
    phone.controller.schedulePlan(createPlanJson(isDhuhrMet = true))
    phone.advanceTo(ASR_MS - 1)

    assertEquals(0, phone.device.getQueryCount())
  }

  @Test
  fun `has no poll and no timer while the screen is off`() {
    val phone = startPhone()
    phone.device.resetCounts()
    phone.turnScreenOff()
    phone.advanceTime(HOUR_MS)

    assertEquals(0, phone.device.getQueryCount())
    assertFalse(phone.clock.hasTimer(TimerName.WATCHER_TICK))
  }

  @Test
  fun `enforces a lock that started while the screen was off`() {
    val phone = startPhone(DHUHR_MS - HOUR_MS)
    phone.turnScreenOff()
    phone.advanceTo(DHUHR_MS + MINUTE_MS)
    phone.turnScreenOn()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `polls four times a second on the launcher, however often the plan is rescheduled`() {
    val phone = startPhone()
    phone.useApp(LAUNCHER)
    repeat(5) { phone.controller.schedulePlan(createPlanJson()) }
    phone.device.resetCounts()
    phone.advanceTime(10 * SECOND_MS)

    assertEquals(40, phone.device.getQueryCount())
  }

  @Test
  fun `polls slowly inside an app, with no read but the query`() {
    val phone = startPhone()
    phone.useApp(NOTES_APP)
    phone.device.resetCounts()
    phone.advanceTime(10 * SECOND_MS)

    assertEquals(8, phone.device.getQueryCount())
    assertEquals(0, phone.device.otherReadCount)
  }

  @Test
  fun `covers an app that opens from a notification within one slow poll`() {
    val phone = startPhone()
    phone.useApp(NOTES_APP, MINUTE_MS)
    phone.useApp(VIDEO_APP, 1_250)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `covers within 250 ms just after a switch between apps`() {
    val phone = startPhone()
    phone.useApp(NOTES_APP, MINUTE_MS)
    phone.useApp(OWN_APP, SLOW_POLL_INTERVAL_MS)
    phone.useApp(VIDEO_APP, 250)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `uncovers within 250 ms after a long stay on the block screen`() {
    val phone = startPhone()
    phone.useApp(VIDEO_APP, MINUTE_MS)
    phone.useApp(LAUNCHER, 250)

    assertNull(phone.blockScreen)
  }

  @Test
  fun `polls at the instant that the set of blocked apps changes`() {
    val phone = startPhone(ASR_MS - 10_100)
    phone.controller.applyTokens(listOf(createToken(GAME_APP)))
    phone.openApp(VIDEO_APP)
    phone.advanceTo(ASR_MS)

    assertEquals(listOf("Asr"), phone.titleChanges)
  }

  @Test
  fun `makes no query on the keyguard`() {
    val phone = startPhoneOnKeyguard()
    phone.advanceTime(10 * MINUTE_MS)

    assertEquals(0, phone.device.getQueryCount())
  }

  @Test
  fun `covers within 250 ms just after an unlock`() {
    val phone = startPhoneOnKeyguard()
    phone.openApp(NOTES_APP)
    phone.unlockKeyguard()
    phone.useApp(VIDEO_APP, 250)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `covers after an unlock whose broadcast is lost`() {
    val phone = startPhoneOnKeyguard()
    phone.device.isOnKeyguard = false
    phone.useApp(VIDEO_APP, DEVICE_CHECK_INTERVAL_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `queries one long lookback and then only recent events`() {
    val phone = startPhone()
    phone.advanceTime(2 * FAST_POLL_INTERVAL_MS)

    val recentMs = FAST_POLL_INTERVAL_MS + QUERY_MARGIN_MS
    assertEquals(listOf(24 * HOUR_MS, recentMs, recentMs), phone.device.queryLookbacksMs)
  }
}
