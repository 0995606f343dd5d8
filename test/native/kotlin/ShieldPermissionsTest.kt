// The permission guide's steps and the reported permission status.
package expo.modules.shield.core

import expo.modules.shield.core.SpecialPermission.OVERLAY
import expo.modules.shield.core.SpecialPermission.USAGE_ACCESS
import org.junit.Assert.assertEquals
import org.junit.Test

class ShieldPermissionsTest {
  @Test
  fun `requests usage access and then the overlay`() {
    val steps = listOf(emptySet(), setOf(USAGE_ACCESS), setOf(USAGE_ACCESS, OVERLAY))
      .map { granted -> ShieldPermissions(granted, wasRequested = true).findMissingPermission() }

    assertEquals(listOf(USAGE_ACCESS, OVERLAY, null), steps)
  }

  @Test
  fun `is undetermined before the first request`() {
    assertEquals("undetermined", ShieldPermissions(emptySet(), wasRequested = false).getStatus())
  }

  @Test
  fun `is denied if either permission is missing after a request`() {
    assertEquals("denied", ShieldPermissions(setOf(OVERLAY), wasRequested = true).getStatus())
    assertEquals("denied", ShieldPermissions(setOf(USAGE_ACCESS), wasRequested = true).getStatus())
  }

  @Test
  fun `is granted with both permissions, even without a request`() {
    val permissions = ShieldPermissions(setOf(USAGE_ACCESS, OVERLAY), wasRequested = false)

    assertEquals("granted", permissions.getStatus())
  }
}
