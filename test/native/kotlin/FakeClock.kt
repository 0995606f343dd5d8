// A virtual clock with named one-shot timers.
package expo.modules.shield.core

private const val UPTIME_AT_START_MS = 72 * HOUR_MS

enum class TimerName { WATCHER_TICK, TIME_TICK_BROADCAST, WATCHDOG_JOB, RESTART_TIMEOUT }

class FakeClock(startMs: Long) : Clock {
  private class Timer(val dueElapsedMs: Long, val callback: () -> Unit)

  private var bootTimeMs = startMs - UPTIME_AT_START_MS
  private var uptimeMs = UPTIME_AT_START_MS
  private val timers = sortedMapOf<TimerName, Timer>()

  override fun getNowMs() = bootTimeMs + uptimeMs

  override fun getElapsedMs() = uptimeMs

  fun hasTimer(name: TimerName) = name in timers

  fun startTimer(name: TimerName, delayMs: Long, callback: () -> Unit) {
    require(delayMs > 0) { "delayMs must be positive, got $delayMs" }
    check(!hasTimer(name)) { "Timer $name is already running" }
    timers[name] = Timer(uptimeMs + delayMs, callback)
  }

  fun startPeriodicTimer(name: TimerName, periodMs: Long, callback: () -> Unit) {
    startTimer(name, periodMs) {
      startPeriodicTimer(name, periodMs, callback)
      callback()
    }
  }

  fun cancelTimer(name: TimerName) {
    timers.remove(name)
  }

  fun advanceTime(durationMs: Long) {
    val endMs = uptimeMs + durationMs
    while (true) {
      val dueTimers = timers.filterValues { it.dueElapsedMs <= endMs }
      val (name, timer) = dueTimers.minByOrNull { it.value.dueElapsedMs } ?: break
      uptimeMs = timer.dueElapsedMs
      timers.remove(name)
      timer.callback()
    }
    uptimeMs = endMs
  }

  fun shiftWallClock(offsetMs: Long) {
    bootTimeMs += offsetMs
  }

  /** Timers keep their remaining delay. */
  fun restartUptime() {
    val newUptimeMs = 30 * SECOND_MS
    val offsetMs = newUptimeMs - uptimeMs
    timers.replaceAll { _, timer -> Timer(timer.dueElapsedMs + offsetMs, timer.callback) }
    bootTimeMs = getNowMs() + SECOND_MS
    uptimeMs = newUptimeMs
  }
}
