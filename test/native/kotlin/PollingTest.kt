// The watcher polls only while the screen is on and a lock is active.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Test

class PollingTest : PhoneTest() {
  @Test
  fun `does not poll before a lock starts`() {
    val phone = startPhone(DHUHR_MS - HOUR_MS)
    phone.advanceTo(DHUHR_MS - 1)

    assertEquals(0, phone.queryLookbacksMs.size)
  }

  @Test
  fun `stops polling once the prayer is unlocked`() {
    val phone = startPhone()
    phone.queryLookbacksMs.clear()
    phone.controller.schedulePlan(createPlanJson(isDhuhrMet = true))
    phone.advanceTo(ASR_MS - 1)

    assertEquals(0, phone.queryLookbacksMs.size)
  }

  @Test
  fun `has no poll and no timer while the screen is off`() {
    val phone = startPhone()
    phone.queryLookbacksMs.clear()
    phone.turnScreenOff()
    phone.advanceTime(HOUR_MS)

    assertEquals(0, phone.queryLookbacksMs.size)
    assertNull(phone.scheduledTickMs)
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
  fun `polls four times a second however often the plan is rescheduled`() {
    val phone = startPhone()
    repeat(5) { phone.controller.schedulePlan(createPlanJson()) }
    phone.queryLookbacksMs.clear()
    phone.advanceTime(10 * SECOND_MS)

    assertEquals(40, phone.queryLookbacksMs.size)
  }

  @Test
  fun `queries one long lookback and then only recent events`() {
    val phone = startPhone()
    phone.advanceTime(2 * POLL_INTERVAL_MS)

    val recentMs = POLL_INTERVAL_MS + QUERY_MARGIN_MS
    assertEquals(listOf(24 * HOUR_MS, recentMs, recentMs), phone.queryLookbacksMs)
  }
}
