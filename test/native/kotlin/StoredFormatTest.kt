// A plan stored by format 1 keeps working after an app update, before JavaScript has run.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Test
import java.io.File

class StoredFormatTest : PhoneTest() {
  private fun updateFromFormat1(): FakePhone {
    val directory = temporaryDirectory.root
    File("test/native/kotlin/storedPlanFormat1.json").copyTo(File(directory, PLAN_FILE_NAME))
    val phone = FakePhone(directory, DHUHR_MS)
    phone.controller.handleBootOrUpdate()
    return phone
  }

  @Test
  fun `covers a blocked app with the stored text`() {
    val phone = updateFromFormat1()
    phone.useApp(VIDEO_APP)

    assertEquals("Zuhur", phone.blockScreen?.title)
    assertEquals("Tutup", phone.blockScreen?.appearance?.labels?.close)
  }

  @Test
  fun `notifies of a refused restart in the stored language`() {
    val phone = updateFromFormat1()
    phone.serviceStartPolicy = ServiceStartPolicy.REFUSE
    phone.killProcess()
    phone.advanceTime(HOUR_MS)

    assertEquals("Ketuk untuk mulai membaca.", phone.stopNotificationText)
  }

  @Test
  fun `has a name for the alert channel, without which Android throws`() {
    val labels = updateFromFormat1().controller.getPlan()?.appearance?.labels

    assertEquals("Kunci waktu salat aktif", labels?.alertChannel)
  }

  @Test
  fun `posts no pop-up notification, for which it has no text`() {
    val phone = updateFromFormat1()
    phone.device.phoneMaker = PhoneMaker.XIAOMI
    phone.dropsActivityStarts = true
    phone.useApp(VIDEO_APP)
    phone.tapCloseButton()
    phone.advanceTime(MINUTE_MS)

    assertEquals(0, phone.popUpNotificationCount)
  }
}
