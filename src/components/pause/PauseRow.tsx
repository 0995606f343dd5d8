// The row that shows the pause, if there is one, and opens its dialog.
import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectPause, selectPauseOffer } from '../../store/lock/pause';
import { ListRow } from '../ui/ListRow';
import { PauseDialog } from './PauseDialog';
import { describePauseEnd, describePauseStart } from './pauseTexts';

/** Draws nothing while locking is off. */
export function PauseRow(): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const pause = useAppSelector(selectPause);
  const offer = useAppSelector(selectPauseOffer);
  // Whether the dialog is open.
  const [isOpen, setIsOpen] = useState(false);

  if (!offer) return null;
  return (
    <>
      <ListRow
        icon="pause-circle-outline"
        title={pause ? describePauseStart(pause, translator) : t('pause.title')}
        description={pause ? describePauseEnd(pause.resumeDate, translator) : t('pause.summary')}
        onPress={() => setIsOpen(true)}
        testID="open-pause"
      />
      {isOpen && <PauseDialog offer={offer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
