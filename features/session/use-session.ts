import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from './session-manager';

export const SessionContext = createContext<SessionManager | undefined>(undefined);

export function useSessionManager(): SessionManager {
  const manager = use(SessionContext);
  if (!manager) throw new Error('useSessionManager was called outside a SessionContext provider');
  return manager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}
