// The native Shield module: the simulated shield behind the JSON interface of Swift and Kotlin.
import { Platform } from 'react-native';

import { createSimulatedShield, INITIAL_SHIELD_STATE } from '../../../dev/standIns/shield';

/** The user's answers to the system dialogs. */
export const shieldDialogs = { showPermissionPrompt: jest.fn(), showAppPicker: jest.fn() };

export const shield = createSimulatedShield({ getEpochMs: () => Date.now() }, shieldDialogs);

/** The new value of each token that iOS has reissued. */
export const reissuedTokens = new Map<string, string>();

/** Expo rejects a call whose argument count differs from the native function's. */
async function pickApps(...jsonArguments: string[]) {
  const expectedCount = Platform.OS === 'ios' ? 2 : 1;
  if (jsonArguments.length !== expectedCount) {
    throw new Error(`Received ${jsonArguments.length} arguments, expected ${expectedCount}.`);
  }
  const [appearance, options = {}] = jsonArguments.map((json) => JSON.parse(json));
  return shield.pickApps(appearance, options);
}

export const shieldModule = {
  ...shield,
  requestPermission: jest.fn(),
  pickApps,
  schedulePlan: (planJson: string) => shield.schedulePlan(JSON.parse(planJson)),
  refreshTokens: jest.fn(),
  consumeReaderRequest: jest.fn(),
};

export function resetShieldModule(): void {
  shield.state.updateFields(INITIAL_SHIELD_STATE);
  reissuedTokens.clear();
  shieldDialogs.showPermissionPrompt.mockReset().mockResolvedValue(true);
  shieldDialogs.showAppPicker.mockReset().mockResolvedValue(null);
  shieldModule.requestPermission.mockReset().mockImplementation(shield.requestPermission);
  shieldModule.refreshTokens
    .mockReset()
    .mockImplementation(async (tokens) =>
      tokens.map((token) => reissuedTokens.get(token) ?? token),
    );
  shieldModule.consumeReaderRequest.mockReset().mockResolvedValue(false);
}
