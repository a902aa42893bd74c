import { Skia } from '@shopify/react-native-skia';

/** A surface or recorder owns its canvas. */
const isOwnedByCaller = (value) =>
  typeof value?.ref?.isDeleted === 'function' &&
  value.__typename__ !== 'Canvas';

const listMethodNames = (object) =>
  [object, Object.getPrototypeOf(object)]
    .filter((owner) => owner !== Object.prototype)
    .flatMap(Object.getOwnPropertyNames)
    .filter(
      (name) => name !== 'constructor' && typeof object[name] === 'function',
    );

/** Records every native object that Skia creates from now on, until `stop` is called. */
export const watchSkiaObjects = () => {
  const createdObjects = new Set();

  const watchMethods = (object) =>
    listMethodNames(object).map((name) => {
      const method = object[name];
      object[name] = (...args) => {
        const result = method.apply(object, args);
        if (isOwnedByCaller(result) && !createdObjects.has(result)) {
          createdObjects.add(result);
          watchMethods(result);
        }
        return result;
      };
      return () => {
        object[name] = method;
      };
    });

  const factories = Object.values(Skia).filter(
    (value) => typeof value === 'object',
  );
  const restoreFunctions = [Skia, ...factories].flatMap(watchMethods);

  return {
    /** Returns the type name of each recorded object that is not disposed. */
    listLiveTypes: () => {
      for (const object of createdObjects) {
        if (object.ref.isDeleted()) createdObjects.delete(object);
      }
      return [...createdObjects].map((object) => object.__typename__);
    },
    stop: () => restoreFunctions.forEach((restore) => restore()),
  };
};
