// Counts the system reads of one simulated hour with the screen on and a lock unmet.
package expo.modules.shield.core

import org.junit.Assert.assertTrue
import org.junit.Test
import kotlin.random.Random

/** Mindful's LaunchTrackingManager queries every 750 ms while the phone is unlocked. */
private const val MINDFUL_QUERIES_PER_HOUR = 4_800

private const val SEED_COUNT = 20

/** The mean is 72 s, as for app sessions in Böhmer et al., MobileHCI 2011. */
private val ORDINARY_APP_VISIT_MS = 15 * SECOND_MS..130 * SECOND_MS
private val SHORT_APP_VISIT_MS = 5 * SECOND_MS..55 * SECOND_MS
private val LAUNCHER_VISIT_MS = 2 * SECOND_MS..6 * SECOND_MS
private val BLOCKED_APP_VISIT_MS = 2 * SECOND_MS..5 * SECOND_MS

class QueryCountTest : PhoneTest() {
  /** Alternates between the launcher and an app. One app in five is blocked and soon left. */
  private fun simulateHour(seed: Int, appVisitMs: LongRange): FakeDevice {
    val random = Random(seed)
    val phone = startPhone()
    val endMs = DHUHR_MS + HOUR_MS

    fun visitApp(packageName: String, durationMs: LongRange) =
      phone.useApp(packageName, minOf(durationMs.random(random), endMs - phone.clock.getNowMs()))

    while (phone.clock.getNowMs() < endMs) {
      visitApp(LAUNCHER, LAUNCHER_VISIT_MS)
      val isBlocked = random.nextInt(5) == 0
      if (isBlocked) visitApp(VIDEO_APP, BLOCKED_APP_VISIT_MS) else visitApp(NOTES_APP, appVisitMs)
    }
    return phone.device
  }

  /** Also prints the figures that docs/shield-android.md quotes. */
  private fun measureMaxQueryCount(appVisitMs: LongRange): Int {
    val devices = (1..SEED_COUNT).map { seed -> simulateHour(seed, appVisitMs) }
    val queryCounts = devices.map { it.getQueryCount() }
    println("\nApp visits of $appVisitMs ms, per hour:")
    println("  usage queries: ${formatCounts(queryCounts)}")
    println("  other reads: ${formatCounts(devices.map { it.otherReadCount })}")
    return queryCounts.max()
  }

  private fun formatCounts(counts: List<Int>) =
    "mean ${counts.sum() / counts.size}, from ${counts.min()} to ${counts.max()}"

  @Test
  fun `makes fewer queries than Mindful in each hour of ordinary use`() {
    val queryCount = measureMaxQueryCount(ORDINARY_APP_VISIT_MS)

    assertTrue("$queryCount queries", queryCount < MINDFUL_QUERIES_PER_HOUR)
  }

  @Test
  fun `makes under half the queries of constant fast polling when apps are switched often`() {
    val queryCount = measureMaxQueryCount(SHORT_APP_VISIT_MS)

    assertTrue("$queryCount queries", queryCount < HOUR_MS / FAST_POLL_INTERVAL_MS / 2)
  }
}
