// When the watcher shows and hides the block screen.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Test
import kotlin.random.Random

private val ALL_PACKAGES = listOf(VIDEO_APP, GAME_APP, NOTES_APP, LAUNCHER)

class BlockingTest : PhoneTest() {
  @Test
  fun `covers a blocked app within 250 ms, with the text of the plan`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceTime(250)

    assertEquals("Dhuhr", phone.blockScreen?.title)
    assertEquals("5 minutes left", phone.blockScreen?.detail)
    assertEquals("ابتغاء وجه الله", phone.blockScreen?.intention)
  }

  @Test
  fun `does not cover an app that is not in the plan`() {
    val phone = startPhone()
    phone.openApp(NOTES_APP)
    phone.advanceOnePoll()

    assertNull(phone.blockScreen)
  }

  @Test
  fun `never covers a picked app that has become the default dialer`() {
    val phone = startPhone()
    phone.device.defaultDialer = VIDEO_APP
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()

    assertNull(phone.blockScreen)
  }

  @Test
  fun `covers an app that is already open at prayer time, at that instant`() {
    val phone = startPhone(DHUHR_MS - 5 * HOUR_MS)
    phone.openApp(VIDEO_APP)
    phone.advanceTo(DHUHR_MS - 1)
    assertNull(phone.blockScreen)

    phone.advanceTo(DHUHR_MS)
    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `covers a blocked app in split screen when the other app resumed last`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceTime(10)
    phone.openAppInSplitScreen(NOTES_APP)
    phone.advanceTime(MINUTE_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `uncovers split screen when the blocked app leaves it`() {
    val phone = startPhone()
    phone.openApp(NOTES_APP)
    phone.openAppInSplitScreen(VIDEO_APP)
    phone.advanceOnePoll()
    phone.recordEvent(UsageEventType.PAUSED, VIDEO_APP)
    phone.advanceTime(PAUSE_GRACE_PERIOD_MS)

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `does not cover a split screen that includes the dialer`() {
    val phone = startPhone()
    phone.openApp(phone.device.defaultDialer)
    phone.openAppInSplitScreen(VIDEO_APP)
    phone.advanceOnePoll()

    assertNull(phone.blockScreen)
  }

  @Test
  fun `covers a blocked app once the dialer leaves split screen`() {
    val phone = startPhone()
    phone.openApp(phone.device.defaultDialer)
    phone.openAppInSplitScreen(VIDEO_APP)
    phone.advanceOnePoll()
    phone.recordEvent(UsageEventType.PAUSED, phone.device.defaultDialer)
    phone.advanceTime(PAUSE_GRACE_PERIOD_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `shows and hides exactly once for each of 20 reopenings`() {
    val phone = startPhone()
    repeat(20) {
      phone.openApp(VIDEO_APP)
      phone.advanceTime(100)
      // The stop that follows the previous pause arrives after the app has resumed again.
      if (it > 0) phone.recordEvent(UsageEventType.STOPPED, VIDEO_APP)
      phone.advanceTime(900)
      phone.openApp(LAUNCHER)
      phone.advanceTime(300)
    }

    assertEquals(List(20) { listOf("Dhuhr", null) }.flatten(), phone.titleChanges)
  }

  @Test
  fun `does not flicker when a poll falls between two activities of a blocked app`() {
    val phone = startPhone()
    phone.openApp(VIDEO_APP)
    phone.advanceTime(400)
    phone.recordEvent(UsageEventType.PAUSED, VIDEO_APP)
    phone.advanceTime(300)
    phone.recordEvent(UsageEventType.RESUMED, VIDEO_APP, className = "Player")
    phone.advanceTime(SECOND_MS)

    assertEquals(listOf("Dhuhr"), phone.titleChanges)
  }

  @Test
  fun `replaces the text without hiding when the next prayer starts`() {
    val phone = startPhone(ASR_MS - SECOND_MS)
    phone.openApp(VIDEO_APP)
    phone.advanceTo(ASR_MS)

    assertEquals(listOf("Dhuhr", "Asr"), phone.titleChanges)
  }

  @Test
  fun `uncovers at once when a new plan unlocks the prayer`() {
    val phone = startPhoneWithCoveredApp()
    phone.controller.schedulePlan(createPlanJson(isDhuhrMet = true))

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `uncovers when the last interval ends`() {
    val phone = startPhone(MAGHRIB_MS - SECOND_MS)
    phone.openApp(VIDEO_APP)
    phone.advanceTo(MAGHRIB_MS)

    assertEquals(listOf("Asr", null), phone.titleChanges)
  }

  @Test
  fun `covers each of 120 apps`() {
    val packageNames = List(120) { "app.number$it" }
    val phone = startPhone(planJson = createPlanJson(packageNames))
    for (packageName in packageNames) {
      phone.openApp(packageName)
      phone.advanceOnePoll()
      assertNotNull(packageName, phone.blockScreen)
    }
  }

  @Test
  fun `matches the foreground app one poll after each of 2000 random switches`() {
    val random = Random(seed = 1)
    val phone = startPhone()
    repeat(2000) { stepIndex ->
      val packageName = (ALL_PACKAGES - phone.getResumedPackages().toSet()).random(random)
      phone.useApp(packageName, FAST_POLL_INTERVAL_MS + random.nextLong(SECOND_MS))

      assertCoversBlockedApp(phone, stepIndex)
    }
  }

  @Test
  fun `matches the foreground app one slow poll after each of 2000 random actions`() {
    val random = Random(seed = 2)
    val phone = startPhone()
    repeat(2000) { stepIndex ->
      phone.dropsActivityStarts = random.nextBoolean()
      when (random.nextInt(if (phone.blockScreen == null) 2 else 4)) {
        0 -> phone.openApp(ALL_PACKAGES.random(random))
        1 -> phone.openAppInSplitScreen(listOf(VIDEO_APP, NOTES_APP).random(random))
        2 -> phone.tapCloseButton()
        3 -> phone.tapReaderButton()
      }
      phone.advanceTime(SLOW_POLL_INTERVAL_MS + random.nextLong(5 * SECOND_MS))

      assertCoversBlockedApp(phone, stepIndex)
    }
  }

  private fun assertCoversBlockedApp(phone: FakePhone, stepIndex: Int) {
    val packages = phone.getResumedPackages()
    val isBlocked = VIDEO_APP in packages || GAME_APP in packages
    assertEquals("step $stepIndex, $packages", isBlocked, phone.blockScreen != null)
  }
}
