import { router } from 'expo-router';

import type { Tool } from '@/constants/tools';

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

/** Opens the saved calculation read-only. */
export function openCalculation(tool: Tool, calculationId: string): void {
  router.navigate(`${tool.route}?calculationId=${calculationId}`);
}

export function openCalculationCopy(tool: Tool, calculationId: string): void {
  router.navigate(`${tool.route}?calculationId=${calculationId}&duplicate=1`);
}
