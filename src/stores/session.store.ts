import { create } from 'zustand';

import type { Session } from '@/models/camera/session';
import {
  reduceSession,
  type SessionEvent,
} from '@/models/camera/sessionMachine';

interface SessionState {
  session: Session | null;
  /** True from the shutter press until its session exists, so that a second press starts nothing. */
  isStarting: boolean;
  /** Set while the user decides whether to start on little free storage. */
  lowStorageWarning: { freeByteCount: number } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  isStarting: false,
  lowStorageWarning: null,
}));

export const dispatchSessionEvent = (event: SessionEvent): void =>
  useSessionStore.setState(({ session }) => ({
    session: session && reduceSession(session, event),
  }));

/** Stops the session's timers and abandons its captures. The draft stays as it is. */
export const endSession = (): void =>
  useSessionStore.setState({ session: null });

export const dismissLowStorageWarning = (): void =>
  useSessionStore.setState({ lowStorageWarning: null });
