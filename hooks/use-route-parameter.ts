import { useLocalSearchParams } from 'expo-router';

/** A route parameter as one string. A deep link can omit or repeat any parameter. */
export function useRouteParameter(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return Array.isArray(value) ? value[0] : value;
}
