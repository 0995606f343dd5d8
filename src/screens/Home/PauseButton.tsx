// Opens the dialog of a pause that is running or about to begin.
import { type ReactNode, useState } from 'react';

import { PauseDialog } from '../../components/pause/PauseDialog';
import { describePauseStart } from '../../components/pause/pauseTexts';
import { Button } from '../../components/ui/Button';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Pause } from '../../lock/pause/pause';
import { useAppSelector } from '../../store/hooks';
import { selectPauseOffer } from '../../store/lock/pause';

interface Props {
  pause: Pause;
}

export function PauseButton({ pause }: Props): ReactNode {
  const translator = useTranslator();
  const offer = useAppSelector(selectPauseOffer);
  // Whether the dialog is open.
  const [isOpen, setIsOpen] = useState(false);
  const isScheduled = pause.phase === 'scheduled';

  return (
    <>
      <Button
        variant="secondary"
        label={isScheduled ? describePauseStart(pause, translator) : translator.t('pause.change')}
        onPress={() => setIsOpen(true)}
        testID="change-pause"
      />
      {isOpen && offer && <PauseDialog offer={offer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
