// When the service starts and stops, and what the status reports about it.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNotNull
import org.junit.Assert.assertThrows
import org.junit.Assert.assertTrue
import org.junit.Test
import java.io.IOException

class ServiceLifecycleTest : PhoneTest() {
  @Test
  fun `restores the lock after a boot inside it`() {
    val phone = startPhone()
    phone.rebootDevice()
    phone.openApp(VIDEO_APP)
    phone.advanceOnePoll()

    assertEquals("Dhuhr", phone.blockScreen?.title)
  }

  @Test
  fun `enforces a lock that the clock is moved into`() {
    val phone = startPhone(DHUHR_MS - HOUR_MS)
    phone.openApp(VIDEO_APP)
    phone.setClock(DHUHR_MS + MINUTE_MS)

    assertNotNull(phone.blockScreen)
  }

  @Test
  fun `stops when the plan expires`() {
    val phone = startPhone(MAGHRIB_MS)
    phone.advanceTo(EXPIRY_MS)

    assertFalse(phone.isServiceRunning())
  }

  @Test
  fun `uncovers and stops after clearBlocks`() {
    val phone = startPhoneWithCoveredApp()
    phone.controller.clearBlocks()

    assertEquals(listOf("Dhuhr", null), phone.titleChanges)
    assertFalse(phone.isServiceRunning())
  }

  @Test
  fun `does not start at boot without a plan`() {
    val phone = startPhone()
    phone.controller.clearBlocks()
    phone.rebootDevice()

    assertFalse(phone.isServiceRunning())
  }

  @Test
  fun `does not report a stopped service without a plan`() {
    val phone = startPhone()
    phone.controller.clearBlocks()

    assertFalse(phone.controller.isServiceStopped())
  }

  @Test
  fun `reports a stopped service after a force stop`() {
    val phone = startPhone()
    phone.killProcess()

    assertTrue(phone.controller.isServiceStopped())
  }

  @Test
  fun `restarts a stopped service on schedulePlan`() {
    val phone = startPhone()
    phone.killProcess()
    phone.controller.schedulePlan(createPlanJson())

    assertTrue(phone.isServiceRunning())
    assertFalse(phone.controller.isServiceStopped())
  }

  @Test
  fun `starts when the plan cannot be written`() {
    val phone = FakePhone(temporaryDirectory.root, DHUHR_MS)
    temporaryDirectory.newFolder("$PLAN_FILE_NAME.tmp")
    assertThrows(IOException::class.java) { phone.controller.schedulePlan(createPlanJson()) }

    assertTrue(phone.isServiceRunning())
  }

  @Test
  fun `reports a stopped service after a refused start`() {
    val phone = startPhone()
    phone.serviceStartPolicy = ServiceStartPolicy.REFUSE
    phone.rebootDevice()

    assertTrue(phone.controller.isServiceStopped())
  }

  @Test
  fun `reports an accepted start as stopped only when its first tick is overdue`() {
    val phone = FakePhone(temporaryDirectory.root, DHUHR_MS)
    phone.serviceStartPolicy = ServiceStartPolicy.DROP
    phone.controller.schedulePlan(createPlanJson())
    assertFalse(phone.controller.isServiceStopped())

    phone.advanceTime(HEARTBEAT_TIMEOUT_MS + 1)
    assertTrue(phone.controller.isServiceStopped())
  }

  @Test
  fun `does not report a service that waits for the next lock as stopped`() {
    val phone = startPhone(DHUHR_MS - 5 * HOUR_MS)
    phone.advanceTime(4 * HOUR_MS)

    assertFalse(phone.controller.isServiceStopped())
  }

  @Test
  fun `does not report a service that waits for the screen as stopped`() {
    val phone = startPhone()
    phone.turnScreenOff()
    phone.advanceTime(HOUR_MS)

    assertFalse(phone.controller.isServiceStopped())
  }
}
