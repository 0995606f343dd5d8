// The apps, times and plans that the tests share.
package expo.modules.shield.core

import com.google.gson.Gson
import com.google.gson.JsonParser
import org.junit.Rule
import org.junit.rules.TemporaryFolder

const val SECOND_MS = 1000L
const val MINUTE_MS = 60 * SECOND_MS
const val HOUR_MS = 60 * MINUTE_MS

/** 2027-01-13 at 12:00 UTC. */
const val DHUHR_MS = 1_799_841_600_000L
const val ASR_MS = DHUHR_MS + 2 * HOUR_MS
const val MAGHRIB_MS = DHUHR_MS + 4 * HOUR_MS
const val EXPIRY_MS = DHUHR_MS + 6 * HOUR_MS

const val VIDEO_APP = "app.video"
const val GAME_APP = "app.game"
const val NOTES_APP = "app.notes"
const val LAUNCHER = "app.launcher"
const val OWN_APP = "app.mawqut"

/** A plan that blocks [packageNames] for Dhuhr and then for Asr, until Maghrib. */
fun createPlanJson(
  packageNames: List<String> = listOf(VIDEO_APP, GAME_APP),
  isDhuhrMet: Boolean = false,
): String {
  val intervals = listOf(PlanInterval(DHUHR_MS, ASR_MS, 0), PlanInterval(ASR_MS, MAGHRIB_MS, 1))
  val plan = mapOf(
    "version" to 1,
    "expiresAtMs" to EXPIRY_MS,
    "appearance" to JsonParser.parseString(getPlanJson("30 days")).asJsonObject["appearance"],
    "intention" to "ابتغاء وجه الله",
    "tokens" to packageNames.map(::createToken),
    "tokenSets" to listOf(packageNames.indices.toList()),
    "reasons" to listOf("Dhuhr", "Asr").map { PlanReason(0, it, "5 minutes left") },
    "reasonLists" to listOf(listOf(0), listOf(1)),
    "intervals" to if (isDhuhrMet) intervals.drop(1) else intervals,
  )
  return Gson().toJson(plan)
}

abstract class PhoneTest {
  @get:Rule
  val temporaryDirectory = TemporaryFolder()

  /** A phone with its screen on, [planJson] scheduled and the service running. */
  fun startPhone(startMs: Long = DHUHR_MS, planJson: String = createPlanJson()): FakePhone {
    val phone = FakePhone(temporaryDirectory.newFolder(), startMs)
    phone.controller.schedulePlan(planJson)
    return phone
  }

  fun startPhoneWithCoveredApp(): FakePhone {
    val phone = startPhone()
    phone.useApp(VIDEO_APP, FAST_POLL_INTERVAL_MS)
    checkNotNull(phone.blockScreen) { "$VIDEO_APP is not covered" }
    return phone
  }
}
