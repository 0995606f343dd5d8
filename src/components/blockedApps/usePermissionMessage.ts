// Says that the block permission is missing, or why the last request failed and what to do.
import { useTranslator } from '../../i18n/TranslatorContext';
import { selectPermissionFailure } from '../../store/blockedApps/blockedAppsSlice';
import { useAppSelector } from '../../store/hooks';

export function usePermissionMessage(): string {
  const { t } = useTranslator();
  const failure = useAppSelector(selectPermissionFailure);
  return t(failure ? `setup.permission.failures.${failure}` : 'setup.permission.missing');
}
