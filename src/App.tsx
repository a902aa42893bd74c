import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routeContext = require.context('../app');

interface Props {
  services: Services;
}

export const App = ({ services }: Props): ReactElement => (
  <ServicesContext value={services}>
    <ExpoRoot context={routeContext} />
  </ServicesContext>
);
