// Confirms the start of premium on any screen: the store can answer long after the Paywall closed.
import { useTranslator } from '../../i18n/TranslatorContext';
import { showToast } from '../ui/ToastHost';
import { usePremiumStart } from './usePremiumStart';

export function PremiumAnnouncer(): null {
  const { t } = useTranslator();
  usePremiumStart(() => showToast(t('paywall.active')));
  return null;
}
