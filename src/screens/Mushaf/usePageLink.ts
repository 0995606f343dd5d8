// Opens the page that a link names.
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type RouteParams, useAppNavigation } from '../../navigation/routes';
import { type DivisionStarts, getFirstAyah } from '../../quran/divisions';
import { isValidPage, PAGE_COUNT } from '../../quran/pages';
import { useAppDispatch } from '../../store/hooks';
import { jumpToAyah } from '../../store/reading/readingPositionThunks';

/** Call it in a component that is mounted only while the Mushaf is focused. */
export function usePageLink(pageStarts: DivisionStarts): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const linkedPage = useRoute<RouteProp<RouteParams, 'Mushaf'>>().params?.page;

  useEffect(() => {
    if (linkedPage === undefined) return;
    if (isValidPage(linkedPage)) dispatch(jumpToAyah(getFirstAyah(pageStarts, linkedPage)));
    else showToast(t('mushaf.pageOutOfRange', { first: 1, last: PAGE_COUNT }));
    // A parameter that stayed set would reopen the linked page on the next visit.
    navigation.setParams({ page: undefined });
  }, [dispatch, linkedPage, navigation, pageStarts, t]);
}
