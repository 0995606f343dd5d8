// The adjustment of each prayer.
import { type ReactNode, useState } from 'react';

import { Card } from '../../components/ui/Card';
import { Note } from '../../components/ui/Note';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type Place, type Prayer, PRAYERS } from '../../prayer/types';
import { AdjustmentRow } from './AdjustmentRow';
import { MosqueTimeDialog } from './MosqueTimeDialog';

interface Props {
  place: Place;
}

export function AdjustmentList({ place }: Props): ReactNode {
  const { t } = useTranslator();
  // The prayer whose dialog is open.
  const [editedPrayer, setEditedPrayer] = useState<Prayer | null>(null);

  return (
    <>
      <SectionTitle>{t('settings.adjustments')}</SectionTitle>
      <Card>
        <Note>{t('settings.adjustment.hint')}</Note>
        {PRAYERS.map((prayer) => (
          <AdjustmentRow
            key={prayer}
            prayer={prayer}
            place={place}
            onEdit={() => setEditedPrayer(prayer)}
          />
        ))}
      </Card>
      <Note>{t('settings.adjustmentsNote')}</Note>
      {editedPrayer && (
        <MosqueTimeDialog
          prayer={editedPrayer}
          place={place}
          onClose={() => setEditedPrayer(null)}
        />
      )}
    </>
  );
}
