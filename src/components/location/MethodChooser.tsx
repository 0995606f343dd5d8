// Chooses the calculation method and the Asr school.
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import {
  COMMON_METHODS,
  DEFAULT_METHOD,
  listCountryMethods,
  METHOD_IDS,
} from '../../prayer/methods';
import type { MethodChoice, MethodId } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseMethod } from '../../store/location/locationThunks';
import { SPACING } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { ModalCard } from '../ui/ModalCard';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

interface Props {
  /** Shown as selected instead of the saved settings. The first change saves the rest of it too. */
  preselection?: MethodChoice | null;
}

export function MethodChooser({ preselection }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t, language } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  const calculation = useAppSelector((state) => state.preferences.calculation);
  // Whether the modal list of all methods is open.
  const [isListOpen, setIsListOpen] = useState(false);

  if (!location) return null;
  const selection = preselection ?? calculation;
  const countryMethods = listCountryMethods(location.countryCode);
  const suggestionLabel = t('setup.method.suggested', { city: location.city });
  const getMethodName = (method: MethodId) => t(`setup.methods.${method}`);

  function changeSelection(changes: Partial<MethodChoice>): void {
    dispatch(chooseMethod({ ...selection, ...changes }));
    setIsListOpen(false);
  }

  function renderMethod(method: MethodId, description?: string): ReactNode {
    return (
      <ChoiceRow
        key={method}
        title={getMethodName(method)}
        description={description}
        isSelected={method === selection.method}
        onSelect={() => changeSelection({ method })}
      />
    );
  }

  function renderAllMethods(): ReactNode {
    const collator = new Intl.Collator(language);
    const commonMethods = COMMON_METHODS.filter((method) => !countryMethods.includes(method));
    const otherMethods = METHOD_IDS.filter(
      (method) => !countryMethods.includes(method) && !commonMethods.includes(method),
    ).sort((first, second) => collator.compare(getMethodName(first), getMethodName(second)));
    const groups = [
      { title: t('setup.method.groups.suggested'), methods: countryMethods },
      { title: t('setup.method.groups.common'), methods: commonMethods },
      { title: t('setup.method.groups.remaining'), methods: otherMethods },
    ].filter(({ methods }) => methods.length > 0);

    return groups.map(({ title, methods }) => (
      <Fragment key={title}>
        <Text role="heading" variant="caption" color="accent" style={styles.groupTitle}>
          {title}
        </Text>
        <View role="radiogroup" aria-label={title} testID="method-group">
          {methods.map((method) => renderMethod(method))}
        </View>
      </Fragment>
    ));
  }

  return (
    <>
      <SectionTitle>{t('setup.method.heading')}</SectionTitle>
      <Card>
        <View role="radiogroup" aria-label={t('setup.method.heading')}>
          {[...new Set([...countryMethods, DEFAULT_METHOD, selection.method])].map((method) =>
            renderMethod(method, method === countryMethods[0] ? suggestionLabel : undefined),
          )}
        </View>
        <ListRow
          title={t('setup.method.all')}
          onPress={() => setIsListOpen(true)}
          testID="open-methods"
        />
      </Card>
      <SectionTitle>{t('setup.method.asrHeading')}</SectionTitle>
      <Card role="radiogroup" aria-label={t('setup.method.asrHeading')}>
        <ChoiceRow
          title={t('setup.method.standard')}
          description={t('setup.method.standardSchools')}
          isSelected={selection.asrSchool === 'standard'}
          onSelect={() => changeSelection({ asrSchool: 'standard' })}
        />
        <ChoiceRow
          title={t('setup.method.hanafi')}
          description={t('setup.method.hanafiNote')}
          isSelected={selection.asrSchool === 'hanafi'}
          onSelect={() => changeSelection({ asrSchool: 'hanafi' })}
        />
      </Card>
      {isListOpen && (
        <ModalCard title={t('setup.method.heading')} onClose={() => setIsListOpen(false)}>
          {renderAllMethods()}
        </ModalCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
