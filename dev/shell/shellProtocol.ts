/** The app posts it to its parent window once `window.previewControls` is set. */
export const APP_READY_MESSAGE = 'four-cut-app-ready';

/** Wider than a tablet in portrait, and taller than a phone in landscape. */
const DESKTOP_MEDIA_QUERY =
  '(min-width: 1000px) and (min-height: 560px) and (pointer: fine)';

export const shouldShowShell = (): boolean =>
  window.self === window.top &&
  new URLSearchParams(window.location.search).get('panel') !== 'off' &&
  window.matchMedia(DESKTOP_MEDIA_QUERY).matches;
