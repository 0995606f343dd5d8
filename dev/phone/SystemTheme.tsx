// Lets the simulated phone use the app's components outside the app.
import { type ReactNode, useMemo } from 'react';

import { createTranslator } from '../../src/i18n/translator';
import { TranslatorContext } from '../../src/i18n/TranslatorContext';
import type { ShieldAppearance } from '../../src/lock/plan/planFormat';
import { type Colors, createColors } from '../../src/theme/colors';
import { ColorsContext } from '../../src/theme/ColorsContext';

/** Grey and blue, so that the phone's own interface is not mistaken for Mawqut's. */
export const SYSTEM_COLORS: Colors = {
  ...createColors('ocean'),
  sheet: '#14181b',
  card: '#232a2f',
  well: '#333d44',
  border: '#7c8a93',
  textMuted: '#c3ccd2',
  accent: '#a8d1ff',
};

interface Props {
  /** Supplies the colours and direction of a screen that the shield draws. */
  appearance?: ShieldAppearance;
  children: ReactNode;
}

export function SystemTheme({ appearance, children }: Props): ReactNode {
  const colors = useMemo(() => ({ ...SYSTEM_COLORS, ...appearance?.colors }), [appearance]);
  // The translator selects only the typeface and direction: a plan's text is already translated.
  const language = appearance?.isRightToLeft ? 'ar' : 'en';
  const translator = useMemo(() => createTranslator(language), [language]);

  return (
    <ColorsContext value={colors}>
      <TranslatorContext value={translator}>{children}</TranslatorContext>
    </ColorsContext>
  );
}
