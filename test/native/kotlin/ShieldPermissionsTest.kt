// The permission status that JavaScript sees.
package expo.modules.shield.core

import org.junit.Assert.assertEquals
import org.junit.Test

class ShieldPermissionsTest {
  @Test
  fun `is undetermined before the first request`() {
    assertEquals("undetermined", getPermissionStatus(emptySet(), wasRequested = false))
  }

  @Test
  fun `is denied if either required permission is missing after a request`() {
    assertEquals("denied", getPermissionStatus(setOf(Permission.OVERLAY), wasRequested = true))
    assertEquals("denied", getPermissionStatus(setOf(Permission.USAGE_ACCESS), wasRequested = true))
  }

  @Test
  fun `is granted with only the required permissions, even without a request`() {
    val granted = setOf(Permission.USAGE_ACCESS, Permission.OVERLAY)

    assertEquals("granted", getPermissionStatus(granted, wasRequested = false))
  }
}
