import { router } from 'expo-router';

export function showLetter(letterId: string): void {
  router.navigate({ pathname: '/diary/[id]', params: { id: letterId } });
}

export function openLetterForm(): void {
  router.navigate('/diary/new');
}
