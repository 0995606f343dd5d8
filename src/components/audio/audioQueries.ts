// Queries on the audio that is on the device.
import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRecording, type Recording } from '../../quran/timelineRecording';
import { useServices } from '../../services/ServicesContext';
import { useAudioStorage } from './AudioStorageContext';

export interface SurahAudio {
  recording: Recording;
  /** From 0 to 1. */
  savedFraction: number;
}

/** Resolves to null when there is no reciter, or the reciter has no file for `surah`. */
export function useSurahAudioQuery(
  reciterId: string | undefined,
  surah: number,
): UseQueryResult<SurahAudio | null> {
  const { getContentDatabase } = useServices();
  const { saver } = useAudioStorage();
  return useQuery({
    queryKey: ['surahAudio', surah, reciterId],
    async queryFn() {
      if (!reciterId) return null;
      const recording = await getRecording(await getContentDatabase(), reciterId, surah);
      return recording && { recording, savedFraction: await saver.getSavedFraction(recording) };
    },
  });
}

/** Measuring visits every file, so it runs only on a focused screen. */
export function useAudioByteCountQuery(): UseQueryResult<number> {
  const { library } = useAudioStorage();
  return useQuery({
    queryKey: ['audioByteCount'],
    queryFn: library.getTotalByteCount,
    enabled: useIsFocused(),
    // The system can purge pieces at any time.
    staleTime: 0,
  });
}

/** Without `surah`, every surah's query is invalidated. */
export function invalidateAudioQueries(queryClient: QueryClient, surah?: number): void {
  void queryClient.invalidateQueries({ queryKey: surah ? ['surahAudio', surah] : ['surahAudio'] });
  void queryClient.invalidateQueries({ queryKey: ['audioByteCount'] });
}
