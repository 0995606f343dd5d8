// The system state that the watcher reads, with a count of its reads.
package expo.modules.shield.core

class FakeDevice(clock: Clock) : Device, Clock by clock {
  override var phoneMaker: PhoneMaker? = null
  var isInteractive = true
  var isOnKeyguard = false
  var hasUsageAccess = true
  var defaultDialer = "app.dialer"
  var currentCallState = CallState.NONE

  /** The delay between an event's timestamp and the moment that a query returns it. */
  var eventLatencyMs = 0L

  /** How far back each usage query reached. */
  val queryLookbacksMs = mutableListOf<Long>()

  /** The number of reads other than usage queries. */
  var otherReadCount = 0

  val resumedActivities = mutableSetOf<ActivityId>()
  private var events = listOf<UsageEvent>()

  fun recordEvent(type: UsageEventType, activity: ActivityId) {
    events += UsageEvent(type, getNowMs(), activity)
    if (type == UsageEventType.RESUMED) resumedActivities.add(activity)
    if (type == UsageEventType.PAUSED) resumedActivities.remove(activity)
  }

  fun shiftEvents(offsetMs: Long) {
    events = events.map { it.copy(timestampMs = it.timestampMs + offsetMs) }
  }

  fun resetCounts() {
    queryLookbacksMs.clear()
    otherReadCount = 0
  }

  fun getQueryCount() = queryLookbacksMs.size

  override fun isScreenOn() = countRead(isInteractive)

  override fun isKeyguardLocked() = countRead(isOnKeyguard)

  override fun hasRequiredPermissions() = countRead(hasUsageAccess)

  override fun getCallState() = countRead(currentCallState)

  override fun getPackageRoles() =
    countRead(PackageRoles(OWN_APP, setOf(LAUNCHER), setOf(defaultDialer), setOf("app.settings")))

  override fun isGame(packageName: String) = countRead(packageName == GAME_APP)

  override fun queryUsageEvents(startMs: Long, endMs: Long): List<UsageEvent> {
    queryLookbacksMs.add(getNowMs() - startMs)
    if (!hasUsageAccess) return emptyList()
    val readableEvents = events.filter { it.timestampMs + eventLatencyMs <= getNowMs() }
    return readableEvents.filter { it.timestampMs in startMs until endMs }
  }

  private fun <T> countRead(value: T): T {
    otherReadCount += 1
    return value
  }
}
