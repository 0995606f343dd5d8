// The goal of a rule: its type, its surah and its number of ayahs or minutes.
import { type ReactNode, useState } from 'react';

import { SurahList } from '../../components/surahs/SurahList';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { ListRow } from '../../components/ui/ListRow';
import { ModalCard } from '../../components/ui/ModalCard';
import { Star } from '../../components/ui/Star';
import { TextField } from '../../components/ui/TextField';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_RULE_MINUTES } from '../../lock/rules/ruleLimits';
import { getAyahCount } from '../../quran/ayah';
import { useAppSelector } from '../../store/hooks';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import { ChipGroup } from './ChipGroup';
import { FieldAnchor } from './FieldAnchor';
import { GOAL_TYPES } from './ruleFormSchema';
import { useRuleField } from './useRuleField';

interface CountFieldProps {
  name: 'ayahCount' | 'minutes';
  max: number;
}

function CountField({ name, max }: CountFieldProps): ReactNode {
  const { t } = useTranslator();
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useRuleField(name);
  const range = { min: 1, max };

  return (
    <FieldAnchor name={name}>
      <TextField
        label={t(`rules.fields.${name}`)}
        value={value}
        inputMode="numeric"
        hint={t('rules.fields.range', range)}
        error={fieldState.invalid ? t('rules.errors.range', range) : undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FieldAnchor>
  );
}

interface SurahFieldsProps {
  hasAyahCount: boolean;
}

function SurahFields({ hasAyahCount }: SurahFieldsProps): ReactNode {
  const { t } = useTranslator();
  const { field, fieldState } = useRuleField('surah', ['ayahCount']);
  const surah = field.value;
  const surahName = useAppSelector((state) =>
    surah === null ? null : selectSurahName(state, surah),
  );
  // Whether the surah list is open.
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSurah(surahNumber: number): void {
    field.onChange(surahNumber);
    setIsPickerOpen(false);
  }

  return (
    <>
      <FieldAnchor name="surah">
        <ListRow
          title={surahName ?? t('rules.fields.chooseSurah')}
          icon={surah === null ? 'book-outline' : undefined}
          leading={surah !== null && <Star>{surah}</Star>}
          onPress={() => setIsPickerOpen(true)}
          testID="surah-field"
        />
        {fieldState.invalid && <FieldError message={t('rules.errors.surah')} />}
      </FieldAnchor>
      {hasAyahCount && surah !== null && <CountField name="ayahCount" max={getAyahCount(surah)} />}
      {isPickerOpen && (
        <ModalCard
          title={t('rules.fields.chooseSurah')}
          isScrollable={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <SurahList currentSurah={surah} onSelect={selectSurah} />
        </ModalCard>
      )}
    </>
  );
}

export function GoalFields(): ReactNode {
  const { t } = useTranslator();
  const { field } = useRuleField('goalType', ['surah', 'ayahCount', 'minutes']);

  return (
    <Card>
      <ChipGroup
        label={t('rules.fields.goal')}
        chipRole="radio"
        values={GOAL_TYPES}
        selectedValues={[field.value]}
        formatValue={(goalType) => t(`rules.goals.${goalType}`)}
        onPress={field.onChange}
      />
      {field.value === 'minutes' ? (
        <CountField name="minutes" max={MAX_RULE_MINUTES} />
      ) : (
        <SurahFields hasAyahCount={field.value === 'ayahs'} />
      )}
    </Card>
  );
}
