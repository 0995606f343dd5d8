// Replaces the native modules that download and play recitation.
import { audioSystem } from '../../support/fakeExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('../../support/fakeExpoAudio').fakeExpoAudio);

beforeEach(() => {
  audioSystem.players = [];
});
