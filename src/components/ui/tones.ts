import type { ColorName } from '@/constants/colors';

/** The pairs of colours that buttons, chips and tiles use. Each has a contrast of 4.5 or more. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  soft: { background: 'primarySoft', foreground: 'primary' },
  accent: { background: 'accentSoft', foreground: 'accentText' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'textSecondary' },
  mutedPrimary: { background: 'surfaceMuted', foreground: 'primary' },
  danger: { background: 'errorSoft', foreground: 'error' },
  gold: { background: 'heroAccent', foreground: 'onHeroAccent' },
  overlay: { background: 'heroOverlay', foreground: 'onHero' },
  heroPlain: { background: 'transparent', foreground: 'onHero' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
