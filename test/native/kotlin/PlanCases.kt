// Loads the cases of test/support/planCases.ts, which the TypeScript planner wrote.
package expo.modules.shield.core

import com.google.gson.Gson
import java.io.File

data class BlockedToken(val token: String, val title: String, val detail: String)

class PlanCheck(val nowMs: Long, val blocked: List<BlockedToken>)

class PlanCase(val name: String, val planJson: String?, val checks: List<PlanCheck>) {
  override fun toString() = name
}

val planCases: List<PlanCase> by lazy {
  val json = File(System.getProperty("planCasesPath")).readText()
  Gson().fromJson(json, Array<PlanCase>::class.java).toList()
}

fun getPlanJson(caseName: String): String {
  val planJson = planCases.find { it.name == caseName }?.planJson
  return requireNotNull(planJson) { "No plan for caseName \"$caseName\"" }
}
