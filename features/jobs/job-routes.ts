import { router } from 'expo-router';

// Unlike `push`, `navigate` opens one screen on a double tap.

export function openJob(id: string): void {
  router.navigate({ pathname: '/jobs/[id]', params: { id } });
}

export function openJobEditor(id: string): void {
  router.navigate({ pathname: '/jobs/[id]/edit', params: { id } });
}

export function openClient(id: string): void {
  router.navigate({ pathname: '/clients/[id]', params: { id } });
}

export function openTimeEntry(id: string): void {
  router.navigate({ pathname: '/time-entries/[id]', params: { id } });
}
