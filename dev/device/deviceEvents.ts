import type { DeviceEvent } from './deviceState';

const events: DeviceEvent[] = [];

export const recordEvent = (type: DeviceEvent['type'], detail = ''): void => {
  events.push({ type, detail, timeMs: performance.now() });
};

/** Returns the events since launch, oldest first. */
export const getEvents = (): readonly DeviceEvent[] => events;
