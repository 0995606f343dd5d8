// Requests the notification permission and turns reminders on, or says how to allow them.
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { setRemindersEnabled } from '../../store/reminders/remindersSlice';
import { showToast } from '../ui/ToastHost';

/** The returned function resolves to whether reminders are on. */
export function useEnableReminders(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const { t } = useTranslator();

  return async () => {
    const isGranted = await notifier.requestPermission(t('reminders.title')).catch(() => false);
    dispatch(setRemindersEnabled(isGranted));
    if (!isGranted) {
      const label = t('shield.labels.openSettings');
      showToast(t('reminders.denied'), { label, onPress: notifier.openSettings });
    }
    return isGranted;
  };
}
