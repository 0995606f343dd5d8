// The morning and evening azkar, in the order of Hisn al-Muslim. docs/azkar.md lists the sources.
import type { SupplicationId } from './supplications';

export type AzkarPeriod = 'morning' | 'evening';

interface ItemDetails {
  periods: AzkarPeriod[];
  repeatCount: number;
  /** The item's number in Hisn al-Muslim. */
  hisnNumber: number;
  /** A collection that Hisn al-Muslim cites for the item. */
  collection: 'bukhari' | 'muslim' | 'abuDawud' | 'tirmidhi' | 'ahmad' | 'hakim';
  /** The hadith number, or "volume/page". */
  citation: string;
}

/** Its text and translation come from the bundled Quran. */
export interface QuranItem extends ItemDetails {
  kind: 'quran';
  id: string;
  surah: number;
  /** Null means the whole surah. */
  ayah: number | null;
}

interface SupplicationItem extends ItemDetails {
  kind: 'supplication';
  id: SupplicationId;
}

export type AzkarItem = QuranItem | SupplicationItem;

const BOTH_PERIODS: AzkarPeriod[] = ['morning', 'evening'];

const CLOSING_SURAH = {
  kind: 'quran',
  ayah: null,
  periods: BOTH_PERIODS,
  repeatCount: 3,
  hisnNumber: 76,
  collection: 'abuDawud',
  citation: '5082',
} as const;

const AZKAR_ITEMS: AzkarItem[] = [
  {
    kind: 'quran',
    id: 'ayatAlKursi',
    surah: 2,
    ayah: 255,
    periods: BOTH_PERIODS,
    repeatCount: 1,
    hisnNumber: 75,
    collection: 'hakim',
    citation: '1/562',
  },
  { ...CLOSING_SURAH, id: 'ikhlas', surah: 112 },
  { ...CLOSING_SURAH, id: 'falaq', surah: 113 },
  { ...CLOSING_SURAH, id: 'nas', surah: 114 },
  {
    kind: 'supplication',
    id: 'morningDominion',
    periods: ['morning'],
    repeatCount: 1,
    hisnNumber: 77,
    collection: 'muslim',
    citation: '2723',
  },
  {
    kind: 'supplication',
    id: 'eveningDominion',
    periods: ['evening'],
    repeatCount: 1,
    hisnNumber: 77,
    collection: 'muslim',
    citation: '2723',
  },
  {
    kind: 'supplication',
    id: 'morningReliance',
    periods: ['morning'],
    repeatCount: 1,
    hisnNumber: 78,
    collection: 'tirmidhi',
    citation: '3391',
  },
  {
    kind: 'supplication',
    id: 'eveningReliance',
    periods: ['evening'],
    repeatCount: 1,
    hisnNumber: 78,
    collection: 'tirmidhi',
    citation: '3391',
  },
  {
    kind: 'supplication',
    id: 'forgiveness',
    periods: BOTH_PERIODS,
    repeatCount: 1,
    hisnNumber: 79,
    collection: 'bukhari',
    citation: '6306',
  },
  {
    kind: 'supplication',
    id: 'wellbeing',
    periods: BOTH_PERIODS,
    repeatCount: 1,
    hisnNumber: 84,
    collection: 'abuDawud',
    citation: '5074',
  },
  {
    kind: 'supplication',
    id: 'protection',
    periods: BOTH_PERIODS,
    repeatCount: 3,
    hisnNumber: 86,
    collection: 'abuDawud',
    citation: '5088',
  },
  {
    kind: 'supplication',
    id: 'contentment',
    periods: BOTH_PERIODS,
    repeatCount: 3,
    hisnNumber: 87,
    collection: 'ahmad',
    citation: '18967',
  },
  {
    kind: 'supplication',
    id: 'mercy',
    periods: BOTH_PERIODS,
    repeatCount: 1,
    hisnNumber: 88,
    collection: 'hakim',
    citation: '1/545',
  },
  {
    kind: 'supplication',
    id: 'praise',
    periods: BOTH_PERIODS,
    repeatCount: 100,
    hisnNumber: 91,
    collection: 'muslim',
    citation: '2692',
  },
  {
    kind: 'supplication',
    id: 'abundantPraise',
    periods: ['morning'],
    repeatCount: 3,
    hisnNumber: 94,
    collection: 'muslim',
    citation: '2726',
  },
  {
    kind: 'supplication',
    id: 'refuge',
    periods: ['evening'],
    repeatCount: 3,
    hisnNumber: 97,
    collection: 'ahmad',
    citation: '7898',
  },
];

export function getAzkarItems(period: AzkarPeriod): AzkarItem[] {
  return AZKAR_ITEMS.filter((item) => item.periods.includes(period));
}

/** An item in both lists has a separate tally in each. */
export function getTallyId(period: AzkarPeriod, item: AzkarItem): string {
  return `${period}.${item.id}`;
}
