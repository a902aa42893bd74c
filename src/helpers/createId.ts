import { customAlphabet } from 'nanoid/non-secure';

/** Returns a random id. It is lower case because ids name directories on case-insensitive volumes. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
