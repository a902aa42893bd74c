import { navigateTo } from './controls';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { seedStrips } from './seedStrips';

const STRIPS = [
  { id: 'newest', layoutId: 'strip4', favourite: true },
  { id: 'middle', layoutId: 'polaroid' },
  { id: 'oldest', layoutId: 'square', favourite: true },
];

/** Opens the Viewer on top of the Library. */
export const openViewer = async (stripId, strips = STRIPS) => {
  const services = createTestServices();
  await seedStrips(services, strips);
  await renderApp(services, '/library');
  await navigateTo(`/viewer/${stripId}`);
  return services;
};

export const failWrites = (services) =>
  jest
    .spyOn(services.files, 'writeText')
    .mockRejectedValue(new Error('No space'));
