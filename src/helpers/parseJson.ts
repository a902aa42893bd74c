const BYTE_ORDER_MARK = '\uFEFF';

/** Returns undefined for invalid JSON. Accepts the byte order mark that some text editors add. */
export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch {
    return undefined;
  }
};
