const MAX_UNDO_STEP_COUNT = 100;

/** The values before and after a current value, which the caller holds. */
export interface History<Value> {
  /** Oldest first. */
  past: Value[];
  /** Next redo first. */
  future: Value[];
  /** Identifies the latest step while further changes can merge into it. */
  mergeKey: string | null;
}

interface HistoryTransition<Value> {
  history: History<Value>;
  value: Value;
}

export const EMPTY_HISTORY: History<never> = {
  past: [],
  future: [],
  mergeKey: null,
};

/** Records a change from `previousValue`. Consecutive changes with one `mergeKey` form one step. */
export const recordStep = <Value>(
  history: History<Value>,
  previousValue: Value,
  mergeKey: string | null,
): History<Value> => {
  if (mergeKey !== null && mergeKey === history.mergeKey) return history;
  return {
    past: [...history.past, previousValue].slice(-MAX_UNDO_STEP_COUNT),
    future: [],
    mergeKey,
  };
};

/** Returns null when there is no step to undo. */
export const undoStep = <Value>(
  { past, future }: History<Value>,
  currentValue: Value,
): HistoryTransition<Value> | null => {
  const value = past[past.length - 1];
  if (value === undefined) return null;
  return {
    value,
    history: {
      past: past.slice(0, -1),
      future: [currentValue, ...future],
      mergeKey: null,
    },
  };
};

/** Returns null when there is no step to redo. */
export const redoStep = <Value>(
  { past, future }: History<Value>,
  currentValue: Value,
): HistoryTransition<Value> | null => {
  const [value, ...remainingFuture] = future;
  if (value === undefined) return null;
  return {
    value,
    history: {
      past: [...past, currentValue],
      future: remainingFuture,
      mergeKey: null,
    },
  };
};
