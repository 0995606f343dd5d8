// A simulated phone that runs the real controller, store and watcher on a virtual clock.
package expo.modules.shield.core

import java.io.File

private const val FLAG_ACTIVITY_NEW_TASK = 268435456

/** Android throws for a refused service start. Some makers' systems drop one without an error. */
enum class ServiceStartPolicy { ALLOW, REFUSE, DROP }

class FakePhone(private val directory: File, startMs: Long) : WatcherHost, ServiceHost {
  val clock = FakeClock(startMs)
  val device = FakeDevice(clock)
  val videoPlayer = FakeVideoPlayer()

  var serviceStartPolicy = ServiceStartPolicy.ALLOW

  /** True on a Xiaomi phone without the background pop-up permission. */
  var dropsActivityStarts = false

  /** The title of each block screen shown, in order, with null for each hide. */
  val titleChanges = mutableListOf<String?>()

  var blockScreen: BlockScreenContent? = null
    private set
  var hasAudioFocus = false
    private set
  var popUpNotificationCount = 0
    private set
  var controller = createController()
    private set

  /** Null if the notification is not showing. */
  var stopNotificationText: String? = null
  override var wasStopNotified = false

  /** Null while the service is not running. */
  private var watcher: Watcher? = null

  init {
    clock.startPeriodicTimer(TimerName.TIME_TICK_BROADCAST, MINUTE_MS, ::sendSystemEvent)
  }

  fun isServiceRunning() = watcher != null

  fun advanceTime(durationMs: Long) = clock.advanceTime(durationMs)

  fun advanceTo(epochMs: Long) = advanceTime(epochMs - clock.getNowMs())

  fun advanceOnePoll() = advanceTime(FAST_POLL_INTERVAL_MS)

  /** Like Android, shifts the stored events with the clock and sends TIME_SET. */
  fun setClock(epochMs: Long) {
    val offsetMs = epochMs - clock.getNowMs()
    clock.shiftWallClock(offsetMs)
    device.shiftEvents(offsetMs)
    controller.ensureServiceStarted()
  }

  fun recordEvent(type: UsageEventType, packageName: String, className: String = "Main") =
    device.recordEvent(type, ActivityId(packageName, className))

  fun getResumedPackages() = device.resumedActivities.map { it.packageName }

  fun openApp(packageName: String) {
    pauseActivities()
    recordEvent(UsageEventType.RESUMED, packageName)
  }

  fun useApp(packageName: String, durationMs: Long = 10 * SECOND_MS) {
    openApp(packageName)
    advanceTime(durationMs)
  }

  fun openAppInSplitScreen(packageName: String) {
    if (LAUNCHER in getResumedPackages()) pauseActivities()
    recordEvent(UsageEventType.RESUMED, packageName)
  }

  /** The resumed activities will leave the foreground without a PAUSED event. */
  fun losePauseEvents() = device.resumedActivities.clear()

  fun tapCloseButton() = watcher?.blockScreen?.requestExit(ExitDestination.HOME)

  fun tapReaderButton() = watcher?.blockScreen?.requestExit(ExitDestination.READER)

  fun playVideo() {
    videoPlayer.startPlayback()
    if (hasAudioFocus) watcher?.blockScreen?.handleAudioFocusLoss()
    hasAudioFocus = false
  }

  fun setCallState(state: CallState) {
    device.currentCallState = state
    watcher?.readCallState()
  }

  fun turnScreenOff(recordsPauses: Boolean = true) {
    device.isInteractive = false
    recordEvent(UsageEventType.SCREEN_OFF, "android")
    if (recordsPauses) pauseActivities()
    sendSystemEvent()
  }

  fun turnScreenOn(showsKeyguard: Boolean = false) {
    device.isInteractive = true
    device.isOnKeyguard = showsKeyguard
    recordEvent(UsageEventType.SCREEN_ON, "android")
    sendSystemEvent()
  }

  fun unlockKeyguard() {
    device.isOnKeyguard = false
    sendSystemEvent()
  }

  /** Discards everything that the process held in memory. */
  fun killProcess() {
    watcher = null
    blockScreen = null
    clock.cancelTimer(TimerName.WATCHER_TICK)
    clock.cancelTimer(TimerName.RESTART_TIMEOUT)
    controller = createController()
  }

  /** Cuts the power, so no activity records a pause, then boots and sends BOOT_COMPLETED. */
  fun rebootDevice(broadcastDelayMs: Long = 0) {
    killProcess()
    losePauseEvents()
    clock.restartUptime()
    advanceTime(broadcastDelayMs)
    controller.handleBootOrUpdate()
  }

  override fun showBlockScreen(content: BlockScreenContent) {
    blockScreen = content
    titleChanges.add(content.title)
  }

  override fun hideBlockScreen() {
    blockScreen = null
    titleChanges.add(null)
  }

  override fun openDestination(destination: ExitDestination, intentFlags: Int) {
    require(intentFlags and FLAG_ACTIVITY_NEW_TASK != 0) { "A service must set NEW_TASK" }
    if (dropsActivityStarts) return
    if (VIDEO_APP in getResumedPackages()) videoPlayer.handleOtherActivityStart(intentFlags)
    val packageName = if (destination == ExitDestination.HOME) LAUNCHER else OWN_APP
    if (getResumedPackages() != listOf(packageName)) openApp(packageName)
  }

  override fun requestAudioFocus(focusGain: Int) {
    hasAudioFocus = true
    videoPlayer.handleFocusRequest(focusGain)
  }

  override fun abandonAudioFocus() {
    hasAudioFocus = false
    videoPlayer.handleFocusReturn()
  }

  override fun showPopUpNotification(appearance: ShieldAppearance) {
    popUpNotificationCount += 1
  }

  override fun scheduleTick(delayMs: Long) =
    clock.startTimer(TimerName.WATCHER_TICK, delayMs) { watcher?.handleScheduledTick() }

  override fun cancelScheduledTick() = clock.cancelTimer(TimerName.WATCHER_TICK)

  override fun requestStop() {
    watcher = null
    controller.store.changeListener = null
    controller.heartbeat.recordStop()
  }

  override fun startService(): Boolean {
    if (serviceStartPolicy == ServiceStartPolicy.ALLOW) runService()
    return serviceStartPolicy != ServiceStartPolicy.REFUSE
  }

  override fun scheduleWatchdogJob() {
    if (clock.hasTimer(TimerName.WATCHDOG_JOB)) return
    clock.startPeriodicTimer(TimerName.WATCHDOG_JOB, WATCHDOG_PERIOD_MS, ::runWatchdogJob)
  }

  override fun cancelWatchdogJob() = clock.cancelTimer(TimerName.WATCHDOG_JOB)

  override fun showStopNotification(appearance: ShieldAppearance) {
    stopNotificationText = appearance.labels.stoppedBody
  }

  override fun cancelStopNotification() {
    stopNotificationText = null
  }

  private fun sendSystemEvent() {
    watcher?.handleSystemEvent()
  }

  private fun pauseActivities() {
    device.resumedActivities.toList().forEach { device.recordEvent(UsageEventType.PAUSED, it) }
  }

  private fun createController() = ShieldController(ShieldStore(directory), clock, host = this)

  private fun runService() {
    watcher = watcher ?: Watcher(controller.store, controller.heartbeat, device, host = this)
    controller.store.changeListener = ::sendSystemEvent
    controller.clearStopNotification()
    sendSystemEvent()
  }

  private fun runWatchdogJob() {
    if (controller.restartStoppedService()) {
      clock.startTimer(TimerName.RESTART_TIMEOUT, RESTART_TIMEOUT_MS, controller::notifyIfStopped)
    }
  }
}
