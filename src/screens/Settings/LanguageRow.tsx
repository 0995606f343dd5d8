// The current language, and the modal card that changes it.
import { type ReactNode, useState } from 'react';

import { LanguageChooser } from '../../components/language/LanguageChooser';
import { ListRow } from '../../components/ui/ListRow';
import { ModalCard } from '../../components/ui/ModalCard';
import { LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';

export function LanguageRow(): ReactNode {
  const { t, language } = useTranslator();
  // Whether the modal list of languages is open.
  const [isOpen, setIsOpen] = useState(false);
  const closeList = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('setup.language')}
        description={LANGUAGES[language].nativeName}
        onPress={() => setIsOpen(true)}
        testID="open-languages"
      />
      {isOpen && (
        <ModalCard title={t('setup.language')} onClose={closeList}>
          <LanguageChooser onChoose={closeList} />
        </ModalCard>
      )}
    </>
  );
}
