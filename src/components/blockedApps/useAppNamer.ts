// The accessible name of an app in a list. On iOS, only the system's own label knows the real one.
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PickedApp } from '../../services/shield';

export function useAppNamer(): (app: PickedApp, index: number) => string {
  const { t } = useTranslator();
  return (app, index) => app.label || t('setup.apps.unnamed', { number: index + 1 });
}
