// During a call, only the app in which it rang or began is left uncovered.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test

private const val CHAT_APP = "app.chat"

class CallTest : PhoneTest() {
  /** A phone on which [packageName] has been open for ten seconds since [startMs]. */
  private fun startPhoneInApp(packageName: String, startMs: Long = DHUHR_MS): FakePhone {
    val phone = startPhone(startMs, createPlanJson(listOf(CHAT_APP, VIDEO_APP, GAME_APP)))
    phone.useApp(packageName)
    return phone
  }

  private fun placeCallBeforeDhuhr(packageName: String = CHAT_APP): FakePhone {
    val phone = startPhoneInApp(packageName, DHUHR_MS - 10 * MINUTE_MS)
    phone.setCallState(CallState.APP_CALL)
    phone.advanceTo(DHUHR_MS + MINUTE_MS)
    return phone
  }

  private fun ringInApp(phone: FakePhone, packageName: String) {
    phone.recordEvent(UsageEventType.SERVICE_STARTED, packageName)
    phone.advanceTime(SECOND_MS)
    phone.setCallState(CallState.RINGING)
    phone.advanceTime(10 * SECOND_MS)
  }

  @Test
  fun `does not cover a call that is under way at prayer time`() {
    assertEquals(emptyList<String>(), placeCallBeforeDhuhr().titleChanges)
  }

  @Test
  fun `covers another blocked app during the call`() {
    val phone = placeCallBeforeDhuhr()
    phone.useApp(VIDEO_APP)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `covers another blocked app beside the call in split screen`() {
    val phone = placeCallBeforeDhuhr()
    phone.openAppInSplitScreen(VIDEO_APP)
    phone.advanceTime(SLOW_POLL_INTERVAL_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `uncovers when the user returns to the call`() {
    val phone = placeCallBeforeDhuhr()
    phone.useApp(VIDEO_APP)
    phone.useApp(CHAT_APP)

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `takes audio focus only after the call has ended`() {
    val phone = placeCallBeforeDhuhr()
    phone.useApp(VIDEO_APP)
    assertFalse(phone.hasAudioFocus)

    phone.setCallState(CallState.NONE)
    phone.advanceTime(CALL_END_GRACE_PERIOD_MS)
    assertTrue(phone.hasAudioFocus)
  }

  @Test
  fun `covers the app after its call ends`() {
    val phone = placeCallBeforeDhuhr()
    phone.setCallState(CallState.NONE)
    phone.advanceTime(CALL_END_GRACE_PERIOD_MS + SLOW_POLL_INTERVAL_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `covers the app of the previous call during the next one`() {
    val phone = placeCallBeforeDhuhr()
    phone.setCallState(CallState.NONE)
    phone.useApp(NOTES_APP)
    phone.setCallState(CallState.APP_CALL)
    phone.advanceTime(MINUTE_MS)
    phone.useApp(CHAT_APP)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `covers an app that was opened between the start of the call and the lock`() {
    val phone = startPhoneInApp(CHAT_APP, DHUHR_MS - 10 * MINUTE_MS)
    phone.setCallState(CallState.APP_CALL)
    phone.advanceTime(2 * SECOND_MS)
    phone.useApp(VIDEO_APP, 10 * MINUTE_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `keeps the call uncovered when the clock is set`() {
    val phone = placeCallBeforeDhuhr()
    phone.setClock(DHUHR_MS + HOUR_MS)

    assertNull(phone.blockScreen)
  }

  @Test
  fun `covers a game that has voice chat`() {
    assertNotNull(placeCallBeforeDhuhr(GAME_APP).blockScreen)
  }

  @Test
  fun `does not cover a call screen that opens as the phone rings`() {
    val phone = startPhoneInApp(LAUNCHER)
    phone.setCallState(CallState.RINGING)
    phone.advanceTime(300)
    phone.useApp(CHAT_APP)

    assertEquals(emptyList<String>(), phone.titleChanges)
  }

  @Test
  fun `does not cover a ringing app that is opened from its notification`() {
    val phone = startPhoneInApp(VIDEO_APP)
    ringInApp(phone, CHAT_APP)
    phone.useApp(CHAT_APP)

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `does not cover the call between ringing and connecting`() {
    val phone = startPhoneInApp(NOTES_APP)
    ringInApp(phone, CHAT_APP)
    phone.useApp(CHAT_APP)
    phone.setCallState(CallState.NONE)
    phone.advanceTime(3 * SECOND_MS)
    phone.setCallState(CallState.APP_CALL)
    phone.advanceTime(MINUTE_MS)

    assertEquals(emptyList<String>(), phone.titleChanges)
  }

  @Test
  fun `does not cover a call that was answered on the keyguard`() {
    val phone = startPhoneInApp(NOTES_APP)
    phone.turnScreenOff()
    phone.turnScreenOn(showsKeyguard = true)
    phone.useApp(CHAT_APP)
    phone.setCallState(CallState.APP_CALL)
    phone.advanceTime(MINUTE_MS)
    phone.unlockKeyguard()

    assertEquals(emptyList<String>(), phone.titleChanges)
  }

  @Test
  fun `uncovers a call that connects without ringing and without a callback`() {
    val phone = startPhoneInApp(LAUNCHER)
    phone.useApp(CHAT_APP, 2 * SECOND_MS)
    phone.device.currentCallState = CallState.APP_CALL
    phone.advanceOnePoll()

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
  }

  @Test
  fun `uncovers an app whose call rings while it is covered`() {
    val phone = startPhoneInApp(CHAT_APP)
    ringInApp(phone, CHAT_APP)

    assertNull(phone.blockScreen)
  }

  @Test
  fun `keeps an app covered when a call of another app is answered by a headset`() {
    val phone = startPhoneInApp(VIDEO_APP)
    phone.setCallState(CallState.APP_CALL)
    phone.advanceTime(MINUTE_MS)

    assertEquals(listOf("Dhuhr"), phone.titleChanges)
  }

  @Test
  fun `keeps an app covered that was opened just before a cellular call rang`() {
    val phone = startPhoneInApp(LAUNCHER)
    phone.useApp(VIDEO_APP, SECOND_MS)
    ringInApp(phone, phone.device.defaultDialer)

    assertEquals(listOf("Dhuhr"), phone.titleChanges)
  }

  @Test
  fun `covers an app that is opened as a cellular call connects`() {
    val phone = startPhoneInApp(LAUNCHER)
    phone.setCallState(CallState.CELLULAR_CALL)
    phone.useApp(VIDEO_APP)

    assertNotNull(phone.blockScreen)
  }
}
