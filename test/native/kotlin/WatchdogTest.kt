// The watchdog job restarts a killed service, and tells the user when it cannot.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test

private const val STOP_TEXT = "Your phone closed Mawqut. Tap to turn the locks back on."

class WatchdogTest : PhoneTest() {
  private fun killAndAwaitWatchdog(phone: FakePhone, policy: ServiceStartPolicy) {
    phone.serviceStartPolicy = policy
    phone.killProcess()
    phone.advanceTime(WATCHDOG_PERIOD_MS + RESTART_TIMEOUT_MS)
  }

  private fun openOwnApp(phone: FakePhone) {
    phone.serviceStartPolicy = ServiceStartPolicy.ALLOW
    phone.controller.schedulePlan(createPlanJson())
  }

  @Test
  fun `covers a blocked app again within 15 minutes of a kill`() {
    val phone = startPhone()
    phone.killProcess()
    phone.useApp(VIDEO_APP, 15 * MINUTE_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `does not notify after a successful restart`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.ALLOW)

    assertNull(phone.stopNotificationText)
  }

  @Test
  fun `notifies when the restart is refused`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)

    assertEquals(STOP_TEXT, phone.stopNotificationText)
  }

  @Test
  fun `notifies when the restart is dropped without an error`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.DROP)

    assertEquals(STOP_TEXT, phone.stopNotificationText)
  }

  @Test
  fun `notifies at once when startForeground is refused in a sticky restart`() {
    val phone = startPhone()
    phone.killProcess()
    phone.controller.handleForegroundRefusal()

    assertEquals(STOP_TEXT, phone.stopNotificationText)
  }

  @Test
  fun `does not repeat a dismissed notification in a later process`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)
    phone.stopNotificationText = null
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)

    assertNull(phone.stopNotificationText)
  }

  @Test
  fun `removes the notification when the app restarts the service`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)
    openOwnApp(phone)

    assertNull(phone.stopNotificationText)
  }

  @Test
  fun `notifies again of the next stop`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)
    openOwnApp(phone)
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)

    assertEquals(STOP_TEXT, phone.stopNotificationText)
  }

  @Test
  fun `keeps retrying after a refusal`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)
    phone.serviceStartPolicy = ServiceStartPolicy.ALLOW
    phone.advanceTime(WATCHDOG_PERIOD_MS)

    assertTrue(phone.isServiceRunning())
  }

  @Test
  fun `reports a repaired stop until the app schedules a plan`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.ALLOW)
    assertTrue(phone.controller.isServiceStopped())

    openOwnApp(phone)
    assertFalse(phone.controller.isServiceStopped())
  }

  @Test
  fun `does not report a stop when the job runs before BOOT_COMPLETED`() {
    val phone = startPhone()
    phone.rebootDevice(broadcastDelayMs = WATCHDOG_PERIOD_MS)

    assertFalse(phone.controller.isServiceStopped())
  }

  @Test
  fun `does not report a stop when deep sleep has delayed a tick`() {
    val phone = startPhone()
    phone.clock.cancelTimer(TimerName.WATCHER_TICK)
    phone.clock.cancelTimer(TimerName.TIME_TICK_BROADCAST)
    phone.advanceTime(WATCHDOG_PERIOD_MS)

    assertFalse(phone.controller.isServiceStopped())
  }

  @Test
  fun `cancels the job and the notification on clearBlocks`() {
    val phone = startPhone()
    killAndAwaitWatchdog(phone, ServiceStartPolicy.REFUSE)
    phone.controller.clearBlocks()

    assertFalse(phone.clock.hasTimer(TimerName.WATCHDOG_JOB))
    assertNull(phone.stopNotificationText)
  }

  @Test
  fun `cancels the job after the plan expires`() {
    val phone = startPhone(MAGHRIB_MS)
    phone.advanceTo(EXPIRY_MS + WATCHDOG_PERIOD_MS)

    assertFalse(phone.clock.hasTimer(TimerName.WATCHDOG_JOB))
  }
}
