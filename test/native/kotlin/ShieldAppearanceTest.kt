// Decoding the appearance that the native screens are drawn with.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertThrows
import org.junit.Assert.assertTrue
import org.junit.Test

class ShieldAppearanceTest {
  @Test
  fun `reads the writing direction from the plan`() {
    assertTrue(decodePlan(getPlanJson("right to left")).appearance.isRightToLeft)
    assertFalse(decodePlan(getPlanJson("30 days")).appearance.isRightToLeft)
  }

  @Test
  fun `finds every label in a current plan`() {
    val labelsText = decodePlan(getPlanJson("30 days")).appearance.labels.toString()
    // A data class prints an empty field as "name=" before a comma or a closing parenthesis.
    val emptyFields = Regex("""\w+=[,)]""").findAll(labelsText).map { it.value }.toList()

    assertEquals(emptyList<String>(), emptyFields)
  }

  @Test
  fun `decodes the JSON that it keeps for an intent to the same appearance`() {
    val appearance = decodePlan(getPlanJson("right to left")).appearance

    assertEquals(appearance, decodeAppearance(appearance.json))
  }

  @Test
  fun `names a missing field`() {
    val error = assertThrows(IllegalArgumentException::class.java) {
      decodeAppearance("""{"isRightToLeft":false}""")
    }

    assertEquals("Invalid appearanceJson: missing field \"colors\"", error.message)
  }

  @Test
  fun `parses a hex colour as opaque ARGB`() {
    assertEquals(0xFF00686D.toInt(), parseHexColor("#00686d"))
  }

  @Test
  fun `rejects a colour that does not have six hex digits`() {
    assertThrows(IllegalArgumentException::class.java) { parseHexColor("#fff") }
  }
}
