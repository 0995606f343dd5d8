// Gives components the colours of the user's seed.
import { createContext, useContext } from 'react';

import { type Colors, createColors } from './colors';

export const ColorsContext = createContext(createColors('teal'));

export function useColors(): Colors {
  return useContext(ColorsContext);
}
