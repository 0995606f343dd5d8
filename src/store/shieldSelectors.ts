// The text and colours of the screens that native code draws.
import { createSelector } from '@reduxjs/toolkit';

import type { PlanPresentation } from '../lock/plan';
import type { ShieldAppearance } from '../lock/planFormat';
import type { RootState } from './createAppStore';
import { selectLockTranslator } from './lockSelectors';
import { selectColors, selectTranslator } from './preferences';

export const selectShieldAppearance = createSelector(
  [selectTranslator, selectColors],
  ({ t, isRightToLeft }, colors): ShieldAppearance => ({
    isRightToLeft,
    colors: {
      header: colors.header,
      sheet: colors.sheet,
      card: colors.card,
      gradientTop: colors.gradientTop,
      gradientBottom: colors.gradientBottom,
      text: colors.text,
      textMuted: colors.textMuted,
      accent: colors.accent,
      onAccent: colors.onAccent,
    },
    labels: {
      openReader: t('shield.labels.openReader'),
      close: t('shield.labels.close'),
      intentionHeading: t('shield.labels.intentionHeading'),
      openReaderNotification: t('shield.labels.openReaderNotification'),
      serviceTitle: t('shield.labels.serviceTitle'),
      serviceBody: t('shield.labels.serviceBody'),
      usageAccessTitle: t('shield.labels.usageAccessTitle'),
      usageAccessBody: t('shield.labels.usageAccessBody'),
      overlayTitle: t('shield.labels.overlayTitle'),
      overlayBody: t('shield.labels.overlayBody'),
      openSettings: t('shield.labels.openSettings'),
      cancel: t('shield.labels.cancel'),
      pickerTitle: t('shield.labels.pickerTitle'),
      pickerSearch: t('shield.labels.pickerSearch'),
      pickerEmpty: t('shield.labels.pickerEmpty'),
      pickerDone: t('shield.labels.pickerDone'),
    },
  }),
);

export const selectPlanPresentation = createSelector(
  [
    selectLockTranslator,
    selectShieldAppearance,
    (state: RootState) => state.preferences.intention?.text ?? '',
  ],
  (translator, appearance, intention): PlanPresentation => ({ translator, appearance, intention }),
);
