import { pressButton } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { seedStrip } from '@test/seedStrips';
import { screen } from '@testing-library/react-native';

import { recordStripMade } from '@/actions/recordStats';

describe('StatsScreen', () => {
  it('explains the rankings before the first strip', async () => {
    await renderApp(createTestServices(), '/storage');

    expect(screen.getByText('No top picks yet')).toBeVisible();
  });

  it('ranks the layout and frame of a saved strip', async () => {
    const services = createTestServices();
    await recordStripMade(
      services,
      await seedStrip(services, { frameId: 'mint' }),
    );

    await renderApp(services, '/storage');

    expect(screen.getByText('4-cut strip')).toBeVisible();
    expect(screen.getByText('Mint')).toBeVisible();
  });

  it('measures the library on Retry after a failed read', async () => {
    const services = createTestServices();
    const listDirectory = jest
      .spyOn(services.files, 'listDirectory')
      .mockRejectedValue(new Error('EIO'));
    await renderApp(services, '/storage');
    listDirectory.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('Strips 0 KB')).toBeVisible();
  });
});
