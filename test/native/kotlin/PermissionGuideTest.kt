// The permission guide's steps and buttons.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test
import java.io.ByteArrayOutputStream
import java.io.ObjectInputStream
import java.io.ObjectOutputStream

private val REQUIRED = REQUIRED_PERMISSIONS.toSet()

class PermissionGuideTest {
  private val labels = decodePlan(createPlanJson()).appearance.labels

  private fun createGuide(granted: Set<Permission>, manufacturer: String = "Google") =
    PermissionGuide(granted, findPhoneMaker(manufacturer), hasNotificationPrompt = true)

  private fun PermissionGuide.getButtonLabels() = getButtons(labels).map { it.label }

  private fun PermissionGuide.pressButton(label: String) =
    recordAction(getButtons(labels).single { it.label == label }.action)

  @Test
  fun `shows all six steps on a Xiaomi phone, the required ones first`() {
    val guide = createGuide(emptySet(), "Xiaomi")
    val titles = mutableListOf<String>()
    for (step in guide.steps) {
      titles.add(guide.getText(labels.guide).title)
      guide.skipGrantedSteps(setOf(step))
    }

    val expectedTitles = listOf(
      "Allow usage access",
      "Allow display over other apps",
      "Allow pop-up windows",
      "Allow notifications",
      "Let Mawqut run in the background",
      "Allow autostart",
    )
    assertEquals(expectedTitles, titles)
  }

  @Test
  fun `omits granted permissions and those that the phone does not have`() {
    val expectedSteps = listOf(Permission.NOTIFICATIONS, Permission.UNRESTRICTED_BATTERY)

    assertEquals(expectedSteps, createGuide(REQUIRED).steps)
  }

  @Test
  fun `has an autostart step only for the makers with such a page`() {
    val makersWithPage = listOf("Xiaomi", "realme", "vivo", "HONOR", "TECNO MOBILE LIMITED", "itel")
    val manufacturers = makersWithPage + listOf("Google", "samsung", "OUKITEL", "")

    assertEquals(
      makersWithPage,
      manufacturers.filter { Permission.AUTOSTART in createGuide(REQUIRED, it).steps },
    )
  }

  @Test
  fun `stays on a required step that was not granted, and offers no skip`() {
    val guide = createGuide(emptySet())
    guide.pressButton("Open Settings")
    guide.skipGrantedSteps(emptySet())

    assertEquals(Permission.USAGE_ACCESS, guide.getCurrentStep())
    assertEquals(listOf("Open Settings", "Cancel"), guide.getButtonLabels())
  }

  @Test
  fun `finishes when a required step is cancelled`() {
    val guide = createGuide(emptySet())
    guide.pressButton("Cancel")

    assertTrue(guide.isFinished())
  }

  @Test
  fun `finishes after every optional step is skipped`() {
    val guide = createGuide(REQUIRED, "Xiaomi")
    repeat(4) {
      assertFalse(guide.isFinished())
      guide.pressButton("Not now")
    }

    assertTrue(guide.isFinished())
  }

  @Test
  fun `offers the notification prompt once, and then Settings`() {
    val guide = createGuide(REQUIRED)
    guide.pressButton("Allow")

    assertEquals(listOf("Open Settings", "Not now"), guide.getButtonLabels())
  }

  @Test
  fun `offers Settings for notifications where Android has no prompt`() {
    val guide = PermissionGuide(REQUIRED, phoneMaker = null, hasNotificationPrompt = false)

    assertEquals(listOf("Open Settings", "Not now"), guide.getButtonLabels())
  }

  @Test
  fun `lets the user confirm a step that cannot be read after a visit to Settings`() {
    val guide = createGuide(REQUIRED, "Xiaomi")
    guide.pressButton("Open Settings")
    guide.pressButton("Continue")

    assertEquals(listOf("Allow", "Not now"), guide.getButtonLabels())
  }

  @Test
  fun `names the battery option to choose`() {
    val guide = createGuide(REQUIRED + Permission.NOTIFICATIONS)

    assertEquals("Unrestricted", guide.getText(labels.guide).optionLabel)
  }

  @Test
  fun `says so until it is closed when nothing is missing`() {
    val guide = createGuide(Permission.entries.toSet())
    assertEquals("Everything is set", guide.getText(labels.guide).title)
    assertFalse(guide.isFinished())

    guide.pressButton("Close")
    assertTrue(guide.isFinished())
  }

  @Test
  fun `keeps its page through the serialization of a recreated activity`() {
    val guide = createGuide(REQUIRED)
    guide.pressButton("Not now")
    guide.pressButton("Open Settings")

    val bytes = ByteArrayOutputStream()
    ObjectOutputStream(bytes).use { it.writeObject(guide) }
    val restoredGuide =
      ObjectInputStream(bytes.toByteArray().inputStream()).readObject() as PermissionGuide

    assertEquals(Permission.UNRESTRICTED_BATTERY, restoredGuide.getCurrentStep())
    assertEquals(listOf("Continue", "Open Settings"), restoredGuide.getButtonLabels())
  }
}
