// Replaces a damaged user database with what can be read from it.
import { salvageDatabase } from '../../storage/salvageDatabase';
import type { AppThunk } from '../createAppStore';
import { finishRecovery } from '../errors/errorsSlice';

/** Rejects, and changes nothing, when the replacement cannot be written. */
export function recoverDatabase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { openUserDatabase, replaceUserDatabase }) => {
    const damaged = await openUserDatabase();
    await replaceUserDatabase((replacement) => salvageDatabase(damaged, replacement));
    dispatch(finishRecovery());
  };
}
