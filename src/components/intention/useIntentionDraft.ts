// The unsaved text of the intention field.
import { useState } from 'react';

import { type ParsedIntention, parseIntention } from '../../lock/intention';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';

export interface IntentionDraft extends ParsedIntention {
  /** The text as typed. */
  input: string;
  isDirty: boolean;
  changeInput: (input: string) => void;
  /** Returns false, and stores nothing, when the text is invalid. */
  saveDraft: () => boolean;
  discardDraft: () => void;
}

/** `editedText` is null until the user edits the saved text. */
export function useIntentionDraft(
  editedText: string | null,
  setEditedText: (text: string | null) => void,
): IntentionDraft {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const savedText = useAppSelector((state) => state.preferences.intention?.text ?? '');
  // An empty field is reported as an error only after an attempt to save it.
  const [showEmptyError, setShowEmptyError] = useState(false);
  const input = editedText ?? savedText;
  const { text, length, error } = parseIntention(input);

  function discardDraft(): void {
    setEditedText(null);
    setShowEmptyError(false);
  }

  function saveDraft(): boolean {
    if (error) {
      setShowEmptyError(error === 'empty');
      return false;
    }
    dispatch(updatePreferences({ intention: { text, updatedAtMs: clock.getEpochMs() } }));
    discardDraft();
    return true;
  }

  return {
    input,
    text,
    length,
    error: error === 'empty' && !showEmptyError ? null : error,
    isDirty: text !== savedText,
    changeInput: setEditedText,
    saveDraft,
    discardDraft,
  };
}
