// Declines a suggested calculation, and names the setting that then stays.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MethodChoice } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseMethod } from '../../store/location/locationThunks';
import { Button } from '../ui/Button';

interface Props {
  suggestion: MethodChoice;
  onKept?: () => void;
}

export function KeepMethodButton({ suggestion, onKept }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const calculation = useAppSelector((state) => state.preferences.calculation);
  const name =
    calculation.method === suggestion.method
      ? t(`setup.method.asrSchools.${calculation.asrSchool}`)
      : t(`setup.methods.${calculation.method}`);

  function keepMethod(): void {
    dispatch(chooseMethod(calculation));
    onKept?.();
  }

  return (
    <Button
      variant="plain"
      label={t('setup.method.keep', { name })}
      onPress={keepMethod}
      testID="keep-method"
    />
  );
}
