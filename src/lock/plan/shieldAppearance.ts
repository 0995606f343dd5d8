// The text and colours of the screens that native code draws.
import type { Translator } from '../../i18n/translator';
import type { Colors } from '../../theme/colors';
import type { ShieldAppearance } from './planFormat';

export function createShieldAppearance(
  { t, isRightToLeft }: Translator,
  colors: Colors,
): ShieldAppearance {
  return {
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
      alertChannel: t('shield.keepRunning'),
      stoppedTitle: t('shield.labels.stoppedTitle'),
      stoppedBody: t('shield.labels.stoppedBody'),
      exitFailed: t('shield.labels.exitFailed'),
      usageAccessTitle: t('shield.labels.usageAccessTitle'),
      usageAccessBody: t('shield.labels.usageAccessBody'),
      overlayTitle: t('shield.labels.overlayTitle'),
      overlayBody: t('shield.labels.overlayBody'),
      popUpsTitle: t('shield.labels.popUpsTitle'),
      popUpsBody: t('shield.labels.popUpsBody'),
      popUpsOption: t('shield.labels.popUpsOption'),
      notificationsTitle: t('shield.labels.notificationsTitle'),
      notificationsBody: t('shield.labels.notificationsBody'),
      batteryTitle: t('shield.labels.batteryTitle'),
      batteryBody: t('shield.labels.batteryBody'),
      batteryOption: t('shield.labels.batteryOption'),
      autostartTitle: t('shield.labels.autostartTitle'),
      autostartBody: t('shield.labels.autostartBody'),
      guideDoneTitle: t('shield.labels.guideDoneTitle'),
      guideDoneBody: t('shield.labels.guideDoneBody'),
      openSettings: t('shield.labels.openSettings'),
      allow: t('shield.labels.allow'),
      next: t('common.continue'),
      skip: t('setup.skip'),
      cancel: t('shield.labels.cancel'),
      pickerTitle: t('shield.labels.pickerTitle'),
      pickerSearch: t('shield.labels.pickerSearch'),
      pickerEmpty: t('shield.labels.pickerEmpty'),
      pickerDone: t('shield.labels.pickerDone'),
    },
  };
}
