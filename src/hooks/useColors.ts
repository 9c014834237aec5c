import { createContext, use } from 'react';

import { type Colors, LIGHT_COLORS } from '@/constants/colors';

/** `App` follows the system scheme once, so that each text does not subscribe to it. */
export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}
