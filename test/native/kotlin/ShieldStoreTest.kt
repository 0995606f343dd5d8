// The stored plan and the `applyTokens` override, on a real file system.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Assert.assertThrows
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.File
import java.io.IOException

class ShieldStoreTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  private val planTokens = setOf(createToken(VIDEO_APP), createToken(GAME_APP))

  private fun openStore() = ShieldStore(temporaryDirectory.root)

  private fun openStoreWithPlan() = openStore().also { it.savePlan(createPlanJson()) }

  private fun writePlanFile(text: String) =
    File(temporaryDirectory.root, PLAN_FILE_NAME).writeText(text)

  private fun ShieldStore.getBlockedTokens(nowMs: Long) = getState(nowMs)?.getBlockedTokens(nowMs)

  @Test
  fun `has no state without a plan file`() {
    assertNull(openStore().getState(DHUHR_MS))
  }

  @Test
  fun `has no state if the plan file is corrupt`() {
    for (text in listOf("", "null", "[]", "{}", "\u0000\u0000", createPlanJson().dropLast(20))) {
      writePlanFile(text)
      assertNull(text, openStore().getState(DHUHR_MS))
    }
  }

  @Test
  fun `has no state from the instant that the plan expires`() {
    assertNull(openStoreWithPlan().getState(EXPIRY_MS))
  }

  @Test
  fun `rejects an invalid plan, names the cause and keeps the stored plan`() {
    val store = openStoreWithPlan()
    val error = assertThrows(IllegalArgumentException::class.java) {
      store.savePlan("""{"version":2}""")
    }

    assertEquals("Invalid planJson: version must be 1, got 2", error.message)
    assertEquals(planTokens, openStore().getBlockedTokens(DHUHR_MS))
  }

  @Test
  fun `unlocks in memory and keeps the old file intact when a write fails`() {
    val store = openStoreWithPlan()
    temporaryDirectory.newFolder("$PLAN_FILE_NAME.tmp")
    assertThrows(IOException::class.java) { store.savePlan(createPlanJson(isDhuhrMet = true)) }

    assertEquals(emptySet<String>(), store.getBlockedTokens(DHUHR_MS))
    assertEquals(planTokens, openStore().getBlockedTokens(DHUHR_MS))
  }

  @Test
  fun `persists an override until the next boundary of the plan`() {
    openStoreWithPlan().saveOverride(listOf("override"), DHUHR_MS)

    assertEquals(setOf("override"), openStore().getBlockedTokens(ASR_MS - 1))
    assertEquals(planTokens, openStore().getBlockedTokens(ASR_MS))
  }

  @Test
  fun `drops an override when a plan is saved`() {
    val store = openStoreWithPlan()
    store.saveOverride(emptyList(), DHUHR_MS)
    store.savePlan(createPlanJson())

    assertEquals(planTokens, openStore().getBlockedTokens(DHUHR_MS))
  }

  @Test
  fun `rejects an override without a plan`() {
    assertThrows(IllegalStateException::class.java) {
      openStore().saveOverride(listOf("override"), DHUHR_MS)
    }
  }
}
