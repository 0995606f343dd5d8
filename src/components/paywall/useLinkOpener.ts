// Opens a URL outside the app, and reports a failure.
import { Linking } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { showToast } from '../ui/ToastHost';

export function useLinkOpener(): (url: string) => void {
  const { t } = useTranslator();
  return (url) => void Linking.openURL(url).catch(() => showToast(t('paywall.linkFailed')));
}
