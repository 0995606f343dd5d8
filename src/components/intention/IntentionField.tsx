// The intention's text field, with its length or its error beneath it.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_INTENTION_LENGTH } from '../../lock/intention';
import { Card } from '../ui/Card';
import { Intro } from '../ui/Intro';
import { TextField } from '../ui/TextField';
import type { IntentionDraft } from './useIntentionDraft';

/** In UTF-16 code units. It bounds a paste, which is persisted as typed during onboarding. */
const MAX_INPUT_LENGTH = 10_000;

interface Props {
  label: string;
  draft: IntentionDraft;
}

export function IntentionField({ label, draft }: Props): ReactNode {
  const { t } = useTranslator();
  const lengths = { length: draft.length, max: MAX_INTENTION_LENGTH };

  // The field comes first, so that it stays above the keyboard on a small screen.
  return (
    <>
      <Card>
        <TextField
          label={label}
          placeholder={t('setup.intention.placeholder')}
          value={draft.input}
          onChangeText={draft.changeInput}
          hint={t('setup.intention.length', lengths)}
          error={draft.error ? t(`setup.intention.${draft.error}`, lengths) : undefined}
          multiline
          maxLength={MAX_INPUT_LENGTH}
          testID="intention-input"
        />
      </Card>
      <Intro icon="heart-outline" message={t('setup.intention.body')} />
    </>
  );
}
