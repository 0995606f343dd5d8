// Tokens, and the picker's list and search.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Test

class InstalledAppTest {
  private val labels = listOf("YouTube", "Pokémon GO", "Işık", "2048", "ویکی", "أخبار")

  private fun searchLabels(query: String): List<String> =
    searchApps(labels.map { InstalledApp("app.$it", it) }, query).map { it.label }

  @Test
  fun `keeps the token format, on which stored tokens depend`() {
    // The SHA-256 test vector of FIPS 180, in base64url.
    assertEquals("ungWv48Bz-pBQUDeXa4iI7ADYaOWF3qctBD_YfIAFa0", createToken("abc"))
  }

  @Test
  fun `does not offer an exempt package`() {
    val video = InstalledApp(VIDEO_APP, "Video")
    val apps = listOf(InstalledApp(LAUNCHER, "Launcher"), video)

    assertEquals(listOf(video), getSelectableApps(apps, exemptPackages = setOf(LAUNCHER)))
  }

  @Test
  fun `offers a package with two launcher activities once`() {
    val video = InstalledApp(VIDEO_APP, "Video")

    assertEquals(listOf(video), getSelectableApps(listOf(video, video), emptySet()))
  }

  @Test
  fun `sorts labels alphabetically across case and accents`() {
    val apps = listOf("Zoom", "Éclair", "eBay", "Maps").map { InstalledApp("app.$it", it) }
    val sortedLabels = getSelectableApps(apps, emptySet()).map { it.label }

    assertEquals(listOf("eBay", "Éclair", "Maps", "Zoom"), sortedLabels)
  }

  @Test
  fun `matches every app for a blank query`() {
    assertEquals(labels, searchLabels("  "))
  }

  @Test
  fun `matches no app for an unknown name`() {
    assertEquals(emptyList<String>(), searchLabels("chess"))
  }

  @Test
  fun `ignores case and spaces in a query`() {
    assertEquals(listOf("YouTube"), searchLabels(" you TUBE "))
  }

  @Test
  fun `ignores diacritics in a label`() {
    assertEquals(listOf("Pokémon GO"), searchLabels("pokemon"))
    assertEquals(listOf("Işık"), searchLabels("isik"))
    assertEquals(listOf("أخبار"), searchLabels("اخبار"))
  }

  @Test
  fun `matches a Persian label from an Arabic keyboard`() {
    assertEquals(listOf("ویکی"), searchLabels("ويكي"))
  }

  @Test
  fun `matches Latin digits from Arabic digits`() {
    assertEquals(listOf("2048"), searchLabels("٢٠٤٨"))
  }
}
