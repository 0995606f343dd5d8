// The form that creates, edits or deletes a custom rule. Its values survive a deep link.
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { Paywall } from '../../components/paywall/Paywall';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { FieldError } from '../../components/ui/FieldError';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Rule, RuleDraft } from '../../lock/types';
import { useAndroidBackButton } from '../../navigation/useAndroidBackButton';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteRule, saveRule, willDiscardProgress } from '../../store/rules/ruleThunks';
import { RuleFields } from './RuleFields';
import { createFormValues, RULE_FORM_SCHEMA } from './ruleFormSchema';
import { RunAgainDialog } from './RunAgainDialog';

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
  const [dialog, setDialog] = useState<'discard' | 'delete' | 'resetProgress' | 'runAgain' | null>(
    null,
  );
  const scrollRef = useRef<ScrollView>(null);

  function requestClose(): void {
    if (isDirty && isPremium) setDialog('discard');
    else onClose();
  }
  useAndroidBackButton(isFocused ? requestClose : undefined);

  function saveDraft(draft: RuleDraft): void {
    const outcome = dispatch(saveRule(draft, rule?.id));
    if (outcome === 'saved') {
      showToast(t('rules.saved'));
      onClose();
    } else if (outcome === 'alreadyMet') {
      setDialog('runAgain');
    } else {
      setDialog(null);
      form.setError('root', { type: 'saveFailed' });
    }
  }

  function requestSave(draft: RuleDraft): void {
    if (rule && dispatch(willDiscardProgress(draft, rule.id))) setDialog('resetProgress');
    else saveDraft(draft);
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
      <Button label={t('common.save')} onPress={form.handleSubmit(requestSave)} />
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
            ignoresDoubleTap
            label={t('common.delete')}
            onPress={() => setDialog('delete')}
          />
        )
      }
      footer={footer}
      scrollRef={scrollRef}
      testID="screen-RuleEditor"
    >
      <FormProvider {...form}>
        <RuleFields scrollRef={scrollRef} />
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
      {dialog === 'resetProgress' && (
        <ConfirmDialog
          title={t('rules.resetProgress.title')}
          message={t('rules.resetProgress.message')}
          confirmLabel={t('common.continue')}
          onConfirm={form.handleSubmit(saveDraft)}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'runAgain' && rule && <RunAgainDialog ruleId={rule.id} onClose={onClose} />}
    </Screen>
  );
}
