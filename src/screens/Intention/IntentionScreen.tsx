// Settings: edits the intention. It stays mounted, so a deep link does not discard typed text.
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { IntentionField } from '../../components/intention/IntentionField';
import { useIntentionDraft } from '../../components/intention/useIntentionDraft';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';
import { useAndroidBackButton } from '../../navigation/useAndroidBackButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';

export function IntentionScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { t } = useTranslator();
  // The unsaved text, if any.
  const [editedText, setEditedText] = useState<string | null>(null);
  const draft = useIntentionDraft(editedText, setEditedText);
  const hasIntention = useAppSelector((state) => state.preferences.intention !== null);
  // The confirmation that is open, if any.
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);

  function closeScreen(): void {
    Keyboard.dismiss();
    draft.discardDraft();
    setDialog(null);
    goBack();
  }

  function requestClose(): void {
    if (draft.isDirty) setDialog('discard');
    else closeScreen();
  }
  useAndroidBackButton(isFocused ? requestClose : undefined);

  function saveIntention(): void {
    if (!draft.saveDraft()) return;
    showToast(t('setup.intention.saved'));
    closeScreen();
  }

  function deleteIntention(): void {
    dispatch(updatePreferences({ intention: null }));
    closeScreen();
  }

  if (!isFocused) return null;
  return (
    <Screen
      title={t('setup.intention.title')}
      onBack={requestClose}
      headerAction={
        hasIntention && (
          <IconButton
            ignoresDoubleTap
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setDialog('delete')}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={saveIntention} />}
      testID="screen-Intention"
    >
      <IntentionField label={t('setup.intention.label')} draft={draft} />
      {dialog === 'discard' && (
        <ConfirmDialog
          title={t('rules.discard.title')}
          message={t('rules.discard.message')}
          confirmLabel={t('rules.discard.action')}
          onConfirm={closeScreen}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('setup.intention.deleteTitle')}
          message={t('setup.intention.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteIntention}
          onCancel={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
