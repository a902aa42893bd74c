/** Disposes `resource` when `signal` aborts, or at once if it already has. */
export const disposeOnAbort = (
  signal: AbortSignal,
  resource: { dispose: () => void },
): void => {
  if (signal.aborted) resource.dispose();
  else signal.addEventListener('abort', () => resource.dispose());
};
