// expo-keep-awake as on Android, where the tags outlive the window that has the keep-on flag.
const activeTags = new Set<string>();
let activityWindow: { isKeptOn: boolean } | null = { isKeptOn: false };

function getWindow() {
  if (!activityWindow) throw new Error('The current activity is no longer available.');
  return activityWindow;
}

export function createActivityWindow(): void {
  activityWindow = { isKeptOn: false };
}

export function destroyActivityWindow(): void {
  activityWindow = null;
}

export function isScreenKeptAwake(): boolean {
  return getWindow().isKeptOn;
}

export async function activateKeepAwakeAsync(tag: string): Promise<void> {
  const currentWindow = getWindow();
  if (activeTags.size === 0) currentWindow.isKeptOn = true;
  activeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string): Promise<void> {
  const currentWindow = getWindow();
  activeTags.delete(tag);
  if (activeTags.size === 0) currentWindow.isKeptOn = false;
}
