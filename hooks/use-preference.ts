import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import {
  parsePreference,
  type PreferenceKey,
  type Preferences,
} from '@/lib/preferences/preference-schemas';
import type { Services } from '@/services/types';

import { DATA_QUERY_PREFIX, invalidateData } from './query-client';
import { reportFailure } from './use-data-mutation';

type PreferenceChanges<Key extends PreferenceKey> = Partial<Preferences[Key]>;
type SavePreference<Key extends PreferenceKey> = (
  services: Services,
  changes: PreferenceChanges<Key>,
) => Promise<void>;

const PREFERENCES_QUERY_KEY = [DATA_QUERY_PREFIX, 'preferences'];

export function createPreferencesQuery({ preferences }: Services): UseQueryOptions<Preferences> {
  return { queryKey: PREFERENCES_QUERY_KEY, queryFn: preferences.readAll, gcTime: Infinity };
}

/** The stored value. Launch loads it before the first screen renders. */
export function usePreference<Key extends PreferenceKey>(key: Key): Preferences[Key] {
  const { data } = useQuery({
    ...createPreferencesQuery(useServices()),
    select: (preferences) => preferences[key],
  });
  return data ?? parsePreference(key, null);
}

/**
 * Returns a function that shows `changes` at once and then stores them; a failed write is reported
 * and reverted. Pass `savePreference` when storing the value has further effects.
 */
export function useUpdatePreference<Key extends PreferenceKey>(
  key: Key,
  savePreference?: SavePreference<Key>,
): (changes: PreferenceChanges<Key>) => void {
  const services = useServices();
  const queryClient = useQueryClient();

  return function updatePreference(changes) {
    void queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
    queryClient.setQueryData<Preferences>(
      PREFERENCES_QUERY_KEY,
      (current) => current && { ...current, [key]: { ...current[key], ...changes } },
    );
    const write = savePreference?.(services, changes) ?? services.preferences.update(key, changes);
    void write
      .catch((error: unknown) => reportFailure(error, 'Couldn’t save that setting.'))
      .then(() => invalidateData(queryClient));
  };
}
