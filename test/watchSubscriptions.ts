const activeSubscriptions = new Set();

/** Counts each call of `owner[methodName]` until its result, a function or `{ remove }`, ends it. */
export const watchSubscriptions = (owner, methodName) => {
  const subscribe = owner[methodName].bind(owner);
  owner[methodName] = (...subscribeArguments) => {
    const result = subscribe(...subscribeArguments);
    const isFunction = typeof result === 'function';
    const remove = () => {
      activeSubscriptions.delete(remove);
      return isFunction ? result() : result.remove();
    };
    activeSubscriptions.add(remove);
    return isFunction ? remove : { remove };
  };
};

export const countSubscriptions = () => activeSubscriptions.size;
