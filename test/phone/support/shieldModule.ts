// The native Shield module: the simulated shield behind the JSON interface of Swift and Kotlin.
import { createSimulatedShield, INITIAL_SHIELD_STATE } from '../../../dev/standIns/shield';

/** The user's answers to the system dialogs. */
export const shieldDialogs = { showPermissionPrompt: jest.fn(), showAppPicker: jest.fn() };

export const shield = createSimulatedShield({ getEpochMs: () => Date.now() }, shieldDialogs);

export const shieldModule = {
  ...shield,
  pickApps: (appearanceJson: string) => shield.pickApps(JSON.parse(appearanceJson)),
  schedulePlan: (planJson: string) => shield.schedulePlan(JSON.parse(planJson)),
  consumeReaderRequest: jest.fn(),
};

export function resetShieldModule(): void {
  shield.state.updateFields(INITIAL_SHIELD_STATE);
  shieldDialogs.showPermissionPrompt.mockReset().mockResolvedValue(true);
  shieldDialogs.showAppPicker.mockReset().mockResolvedValue(null);
  shieldModule.consumeReaderRequest.mockReset().mockResolvedValue(false);
}
