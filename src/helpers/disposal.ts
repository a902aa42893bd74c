/** `dispose` is optional because the native `ParagraphBuilder` and `MaskFilter` lack it, despite their types. */
interface Resource {
  dispose?: () => void;
}

/** Registers `resource` for disposal at the end of the scope, and returns it. */
export type Track = <T extends Resource>(resource: T) => T;

interface DisposalScope {
  track: Track;
  /** Disposes the tracked resources in reverse order. */
  dispose: () => void;
}

export const createDisposalScope = (): DisposalScope => {
  const resources: Resource[] = [];
  return {
    track: (resource) => {
      resources.unshift(resource);
      return resource;
    },
    dispose: () => {
      for (const resource of resources.splice(0)) resource.dispose?.();
    },
  };
};

/** Calls `run`, then disposes what it tracked, also when it throws. */
export const runWithDisposal = <T>(run: (track: Track) => T): T => {
  const scope = createDisposalScope();
  try {
    return run(scope.track);
  } finally {
    scope.dispose();
  }
};

/** Awaits `run`, then disposes what it tracked, also when it rejects. */
export const runWithDisposalAsync = async <T>(
  run: (track: Track) => Promise<T>,
): Promise<T> => {
  const scope = createDisposalScope();
  try {
    return await run(scope.track);
  } finally {
    scope.dispose();
  }
};
