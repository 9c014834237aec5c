import { createContext, use } from 'react';

/** The system text scale. `App` follows it once, so that each text does not subscribe to it. */
export const FontScaleContext = createContext(1);

/**
 * Texts apply this scale themselves. Android would scale a line height without the limit, and from
 * Android 14 by another factor than the font size, which makes Arabic lines collide.
 */
export function useFontScale(maxFontScale: number): number {
  return Math.min(use(FontScaleContext), maxFontScale);
}
