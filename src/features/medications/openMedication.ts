import { router } from 'expo-router';

export function openMedication(id: string): void {
  router.navigate({ pathname: '/medication/[id]', params: { id } });
}

export function openSwitchMedication(replacedId: string): void {
  router.navigate({ pathname: '/medication/new', params: { replacedId } });
}
