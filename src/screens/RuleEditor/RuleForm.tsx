// The form that creates, edits or deletes a custom rule. Its values survive a deep link.
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Paywall } from '../../components/paywall/Paywall';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Rule, RuleDraft } from '../../lock/types';
import { useAndroidBackButton } from '../../navigation/useAndroidBackButton';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteRule, saveRule } from '../../store/rules/ruleThunks';
import { AppsField } from './AppsField';
import { GoalFields } from './GoalFields';
import { createFormValues, RULE_FORM_SCHEMA } from './ruleFormSchema';
import { ScheduleFields } from './ScheduleFields';

interface Props {
  /** Undefined for a new rule. */
  rule: Rule | undefined;
  onClose: () => void;
}

export function RuleForm({ rule, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { t } = useTranslator();
  const isPremium = useAppSelector(selectIsPremium);
  const form = useForm({
    values: createFormValues(rule),
    resetOptions: { keepDirtyValues: true },
    resolver: valibotResolver(RULE_FORM_SCHEMA),
  });
  const { isDirty, errors } = form.formState;
  const { root: saveError, ...fieldErrors } = errors;
  // The confirmation that is open, if any.
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);

  function requestClose(): void {
    if (isDirty && isPremium) setDialog('discard');
    else onClose();
  }
  useAndroidBackButton(isFocused ? requestClose : undefined);

  function submitDraft(draft: RuleDraft): void {
    if (dispatch(saveRule(draft, rule?.id)) !== 'saved') {
      form.setError('root', { type: 'saveFailed' });
      return;
    }
    showToast(t('rules.saved'));
    onClose();
  }

  function confirmDelete(ruleId: string): void {
    dispatch(deleteRule(ruleId));
    onClose();
  }

  if (!isFocused) return null;
  // Reached by a deep link or a lapse while editing. The form's values outlive the Paywall.
  if (!isPremium) return <Paywall reason="customRules" onClose={onClose} />;

  const footer = (
    <>
      {Object.keys(fieldErrors).length > 0 && <FieldError message={t('rules.errors.invalid')} />}
      {saveError && <FieldError message={t('rules.errors.saveFailed')} />}
      <Button label={t('common.save')} onPress={form.handleSubmit(submitDraft)} />
    </>
  );
  return (
    <Screen
      title={t(rule ? 'rules.editRule' : 'rules.newRule')}
      onBack={requestClose}
      headerAction={
        rule && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setDialog('delete')}
          />
        )
      }
      footer={footer}
      testID="screen-RuleEditor"
    >
      <FormProvider {...form}>
        <SectionTitle>{t('rules.fields.goal')}</SectionTitle>
        <GoalFields />
        <SectionTitle>{t('rules.fields.apps')}</SectionTitle>
        <AppsField />
        <SectionTitle>{t('rules.fields.schedule')}</SectionTitle>
        <ScheduleFields />
      </FormProvider>
      {dialog === 'discard' && (
        <ConfirmDialog
          title={t('rules.discard.title')}
          message={t('rules.discard.message')}
          confirmLabel={t('rules.discard.action')}
          onConfirm={onClose}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && rule && (
        <ConfirmDialog
          title={t('rules.remove.title')}
          message={t('rules.remove.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDelete(rule.id)}
          onCancel={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
