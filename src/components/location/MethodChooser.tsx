// Chooses the calculation method and the Asr school.
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { DEFAULT_METHOD, METHOD_IDS, methodForCountry } from '../../prayer/methods';
import type { Calculation, MethodId } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { ModalCard } from '../ui/ModalCard';
import { SectionTitle } from '../ui/SectionTitle';

export function MethodChooser(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  const calculation = useAppSelector((state) => state.preferences.calculation);
  // Whether the modal list of all methods is open.
  const [isListOpen, setIsListOpen] = useState(false);

  if (!location) return null;
  const suggestedMethod = methodForCountry(location.countryCode);
  const suggestion = t('setup.method.suggested', { city: location.city });

  function updateCalculation(changes: Partial<Calculation>): void {
    dispatch(updatePreferences({ calculation: { ...calculation, ...changes } }));
    setIsListOpen(false);
  }

  function renderMethods(methods: MethodId[]): ReactNode {
    return (
      <View role="radiogroup" aria-label={t('setup.method.heading')}>
        {methods.map((method) => (
          <ChoiceRow
            key={method}
            title={t(`setup.methods.${method}`)}
            description={method === suggestedMethod ? suggestion : undefined}
            isSelected={method === calculation.method}
            onSelect={() => updateCalculation({ method })}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionTitle>{t('setup.method.heading')}</SectionTitle>
      <Card>
        {renderMethods([...new Set([suggestedMethod, DEFAULT_METHOD, calculation.method])])}
        <ListRow title={t('setup.method.all')} onPress={() => setIsListOpen(true)} />
      </Card>
      <SectionTitle>{t('setup.method.asrHeading')}</SectionTitle>
      <Card role="radiogroup" aria-label={t('setup.method.asrHeading')}>
        <ChoiceRow
          title={t('setup.method.standard')}
          description={t('setup.method.standardSchools')}
          isSelected={calculation.asrSchool === 'standard'}
          onSelect={() => updateCalculation({ asrSchool: 'standard' })}
        />
        <ChoiceRow
          title={t('setup.method.hanafi')}
          description={t('setup.method.hanafiNote')}
          isSelected={calculation.asrSchool === 'hanafi'}
          onSelect={() => updateCalculation({ asrSchool: 'hanafi' })}
        />
      </Card>
      {isListOpen && (
        <ModalCard title={t('setup.method.heading')} onClose={() => setIsListOpen(false)}>
          {renderMethods(METHOD_IDS)}
        </ModalCard>
      )}
    </>
  );
}
