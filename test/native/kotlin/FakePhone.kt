// A simulated phone that runs the real controller, store and watcher on a virtual clock.
package expo.modules.shield.core

import java.io.File

class FakePhone(private val directory: File, startMs: Long) : Device, WatcherHost {
  var hasUsageAccess = true
  var isServiceStartAllowed = true
  var defaultDialer = "app.dialer"

  /** The delay between an event's timestamp and the moment that a query returns it. */
  var eventLatencyMs = 0L

  /** The title of each block screen shown, in order, with null for each hide. */
  val titleChanges = mutableListOf<String?>()

  /** How far back each usage query reached. */
  val queryLookbacksMs = mutableListOf<Long>()

  var blockScreen: BlockScreenContent? = null
    private set
  var scheduledTickMs: Long? = null
    private set
  var controller = createController()
    private set

  private var bootTimeMs = startMs - UPTIME_AT_START_MS
  private var uptimeMs = UPTIME_AT_START_MS
  private var isInteractive = true
  private var events = listOf<UsageEvent>()
  private val resumedActivities = mutableSetOf<ActivityId>()

  /** Null while the service is not running. */
  private var watcher: Watcher? = null

  fun isServiceRunning() = watcher != null

  fun advanceTime(durationMs: Long) {
    val endMs = uptimeMs + durationMs
    while (true) {
      uptimeMs = scheduledTickMs?.takeIf { it <= endMs } ?: break
      scheduledTickMs = null
      watcher?.runTick()
    }
    uptimeMs = endMs
  }

  fun advanceTo(epochMs: Long) = advanceTime(epochMs - getNowMs())

  fun advanceOnePoll() = advanceTime(POLL_INTERVAL_MS)

  /** Like Android, shifts the stored events with the clock and sends TIME_SET. */
  fun setClock(epochMs: Long) {
    val offsetMs = epochMs - getNowMs()
    bootTimeMs += offsetMs
    events = events.map { it.copy(timestampMs = it.timestampMs + offsetMs) }
    controller.ensureServiceStarted()
  }

  fun recordEvent(type: UsageEventType, packageName: String, className: String = "Main") {
    val activity = ActivityId(packageName, className)
    events += UsageEvent(type, getNowMs(), activity)
    if (type == UsageEventType.RESUMED) resumedActivities.add(activity)
    if (type == UsageEventType.PAUSED) resumedActivities.remove(activity)
  }

  fun openApp(packageName: String) {
    pauseActivities()
    recordEvent(UsageEventType.RESUMED, packageName)
  }

  fun openAppInSplitScreen(packageName: String) = recordEvent(UsageEventType.RESUMED, packageName)

  fun tapCloseButton() = watcher?.handleBlockScreenExit()

  fun turnScreenOff(recordsPauses: Boolean = true) {
    isInteractive = false
    recordEvent(UsageEventType.SCREEN_OFF, "android")
    if (recordsPauses) pauseActivities()
    watcher?.runTick()
  }

  fun turnScreenOn() {
    isInteractive = true
    recordEvent(UsageEventType.SCREEN_ON, "android")
    watcher?.runTick()
  }

  /** Discards everything that the process held in memory. */
  fun killProcess() {
    watcher = null
    blockScreen = null
    scheduledTickMs = null
    controller = createController()
  }

  /** Cuts the power, so no activity records a pause, then boots and sends BOOT_COMPLETED. */
  fun rebootDevice() {
    killProcess()
    resumedActivities.clear()
    bootTimeMs = getNowMs() + SECOND_MS
    uptimeMs = 30 * SECOND_MS
    controller.ensureServiceStarted()
  }

  override fun getNowMs() = bootTimeMs + uptimeMs

  override fun getElapsedMs() = uptimeMs

  override fun isScreenOn() = isInteractive

  override fun getExemptPackages() = setOf(LAUNCHER, defaultDialer)

  override fun getDialerPackages() = setOf(defaultDialer)

  override fun queryUsageEvents(startMs: Long, endMs: Long): List<UsageEvent>? {
    queryLookbacksMs.add(getNowMs() - startMs)
    if (!hasUsageAccess) return null
    val readableEvents = events.filter { it.timestampMs + eventLatencyMs <= getNowMs() }
    return readableEvents.filter { it.timestampMs in startMs until endMs }
  }

  override fun showBlockScreen(content: BlockScreenContent) {
    blockScreen = content
    titleChanges.add(content.title)
  }

  override fun hideBlockScreen() {
    blockScreen = null
    titleChanges.add(null)
  }

  override fun scheduleTick(delayMs: Long) {
    require(delayMs > 0) { "delayMs must be positive, got $delayMs" }
    check(scheduledTickMs == null) { "A tick is already scheduled at $scheduledTickMs" }
    scheduledTickMs = uptimeMs + delayMs
  }

  override fun cancelScheduledTick() {
    scheduledTickMs = null
  }

  override fun requestStop() {
    watcher = null
    controller.store.changeListener = null
    controller.heartbeat.recordStop()
  }

  private fun pauseActivities() {
    for ((packageName, className) in resumedActivities.toList()) {
      recordEvent(UsageEventType.PAUSED, packageName, className)
    }
  }

  private fun createController(): ShieldController =
    ShieldController(ShieldStore(directory), clock = this, startService = ::startService)

  private fun startService(): Boolean {
    if (!isServiceStartAllowed) return false
    val runningWatcher = watcher ?: Watcher(controller.store, controller.heartbeat, this, this)
    watcher = runningWatcher
    controller.store.changeListener = runningWatcher::runTick
    runningWatcher.runTick()
    return true
  }

  private companion object {
    const val UPTIME_AT_START_MS = 72 * HOUR_MS
  }
}
