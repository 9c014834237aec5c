import { MASTERY_COLORS } from '@/components/names/MasteryBadge';
import { TONES } from '@/components/ui/tones';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

const PAGE_TEXT_COLORS = ['text', 'textSecondary', 'primary', 'accentText', 'error'];
const HERO_TEXT_COLORS = ['onHero', 'onHeroSecondary', 'heroAccent'];

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

/** A translucent `background` lies on `backdrop`. */
const TEXT_PAIRS = [
  ...Object.values(TONES).map((tone) => ({ ...tone, backdrop: 'hero' })),
  ...Object.values(MASTERY_COLORS).map(({ text, fill }) => ({
    foreground: text,
    background: fill,
  })),
  ...combineColors(PAGE_TEXT_COLORS, ['background', 'surface', 'surfaceMuted']),
  ...combineColors(HERO_TEXT_COLORS, ['hero', 'heroDeep']),
  { foreground: 'success', background: 'successSoft' },
];

/** The outlines that identify a control or a mastery state. */
const OUTLINE_PAIRS = combineColors(['borderStrong', 'accent', 'success', 'error'], ['surface']);

/** Returns `[red, green, blue, alpha]`. */
function parseColor(color) {
  if (color === 'transparent') return [0, 0, 0, 0];
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((digits) => parseInt(digits, 16)), 1];
}

/** The WCAG 2 relative luminance of `color` drawn on the opaque `backdrop`. */
function getLuminance(color, backdrop) {
  const channels = parseColor(color);
  const backdropChannels = parseColor(backdrop);
  const alpha = channels[3];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (channels[index] * alpha + backdropChannels[index] * (1 - alpha)) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getPairsBelow(minimumRatio, pairs, colors) {
  return pairs.filter(({ foreground, background, backdrop = 'surface' }) => {
    const luminances = [foreground, background].map(
      (name) => getLuminance(colors[name], colors[backdrop]) + 0.05,
    );
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s scheme', (_scheme, colors) => {
  test('text has a contrast of at least 4.5', () => {
    expect(getPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('outlines have a contrast of at least 3', () => {
    expect(getPairsBelow(3, OUTLINE_PAIRS, colors)).toEqual([]);
  });
});
