// Derives every colour from one seed.
import { colord } from 'colord';

export const SEED_COLORS = {
  teal: '#00686d',
  forest: '#17693f',
  ocean: '#135f94',
  indigo: '#45509f',
  plum: '#7c3f7e',
  clay: '#8a4a2c',
} as const;

export type SeedColorName = keyof typeof SEED_COLORS;

export const SEED_COLOR_NAMES = Object.keys(SEED_COLORS) as SeedColorName[];

/** Opaque `#rrggbb` values. LOOK.md describes the roles. */
export interface Colors {
  header: string;
  card: string;
  sheet: string;
  well: string;
  border: string;
  gradientTop: string;
  gradientBottom: string;
  text: string;
  textMuted: string;
  /** The placeholder of an empty field on `well`. */
  placeholder: string;
  accent: string;
  onAccent: string;
  danger: string;
  errorText: string;
  paper: string;
  /** The background of the selected ayah on `paper`. */
  paperHighlight: string;
  ink: string;
}

export function createColors(seedName: SeedColorName): Colors {
  const seed = SEED_COLORS[seedName];
  const { h, s, l } = colord(seed).toHsl();
  const createShade = (lightnessFactor: number) => colord({ h, s, l: l * lightnessFactor }).toHex();
  const createTint = (lightness: number) => colord({ h, s: 38, l: lightness }).toHex();

  return {
    header: seed,
    card: seed,
    sheet: createShade(0.74),
    well: createShade(0.54),
    border: createTint(Math.min(l + 40, 76)),
    gradientTop: createShade(0.74),
    gradientBottom: createShade(0.28),
    text: '#ffffff',
    textMuted: createTint(89),
    placeholder: createTint(70),
    accent: '#ffd98a',
    onAccent: createShade(0.36),
    danger: '#a8262b',
    errorText: '#ffd9d4',
    paper: '#faf8f2',
    paperHighlight: createTint(90),
    ink: '#1b2223',
  };
}
