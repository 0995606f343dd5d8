// expo-keep-awake: the screen stays on while any tag is active.
const activeTags = new Set<string>();

export function isScreenKeptAwake(): boolean {
  return activeTags.size > 0;
}

export async function activateKeepAwakeAsync(tag: string): Promise<void> {
  activeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string): Promise<void> {
  activeTags.delete(tag);
}
