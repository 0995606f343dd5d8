// Starts and observes recitation.
import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, openLink, pressElement } from './phoneDriver';

/** The default reciter depends on MEDIA_DIR. */
export const RECITER_ID = 'test-slow';

/** `ayahPath` is such as `2/255`. */
export async function launchFeed(ayahPath: string, preferences = {}): Promise<void> {
  await launchOnboardedApp({ preferences: { reciterId: RECITER_ID, ...preferences } });
  await openLink(`reels/${ayahPath}`);
}

export async function startPlayback(ayahPath: string, preferences = {}): Promise<void> {
  await launchFeed(ayahPath, preferences);
  await pressElement('play-pause');
}

/** Returns a key such as `2:255:3`, or undefined. */
export function getHighlightedWord(): string | undefined {
  const word = screen.queryByTestId(/^lit-word-/, { includeHiddenElements: true });
  return word?.props.testID.replace('lit-word-', '');
}
