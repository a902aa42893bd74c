import { watchSubscriptions } from './watchSubscriptions';

const zustand = jest.requireActual('zustand');

const stores = [];

/** zustand's `create`, which also registers the store for `resetStores` and `countSubscriptions`. */
export const create = (initializer) => {
  if (!initializer) return create;
  const store = zustand.create((setState, getState, api) => {
    watchSubscriptions(api, 'subscribe');
    return initializer(setState, getState, api);
  });
  stores.push(store);
  return store;
};

export const { useStore } = zustand;

/** Returns every store to its initial state, as a restart of the app does. */
export const resetStores = () => {
  for (const store of stores) store.setState(store.getInitialState(), true);
};
