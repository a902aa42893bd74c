import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  { name: 'not-found', path: '/no-such-route' },
];
