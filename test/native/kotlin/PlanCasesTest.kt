// A stored plan gives the same answers in Kotlin as in TypeScript.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import org.junit.runner.RunWith
import org.junit.runners.Parameterized

@RunWith(Parameterized::class)
class PlanCasesTest(private val planCase: PlanCase) {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  @Test
  fun `blocks the expected tokens with the expected text`() {
    planCase.planJson?.let { temporaryDirectory.newFile(PLAN_FILE_NAME).writeText(it) }
    val store = ShieldStore(temporaryDirectory.root)

    for (check in planCase.checks) {
      val actualTokens = getBlockedTokens(store, check.nowMs)
      assertEquals("nowMs ${check.nowMs}", check.blocked.toSet(), actualTokens)
    }
  }

  private fun getBlockedTokens(store: ShieldStore, nowMs: Long): Set<BlockedToken> {
    val state = store.getState(nowMs) ?: return emptySet()
    val blockedTokens = state.getBlockedTokens(nowMs).map { token ->
      val content = state.createBlockScreenContent(token, nowMs)
      BlockedToken(token, content.title, content.detail)
    }
    return blockedTokens.toSet()
  }

  companion object {
    @JvmStatic
    @Parameterized.Parameters(name = "{0}")
    fun getParameters(): List<PlanCase> = planCases
  }
}
