import { pressButton } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

describe('NotFoundScreen', () => {
  it('leads from an unknown link to the Camera', async () => {
    const view = await renderApp(createTestServices(), '/unknown/route');

    await pressButton('Open the camera');

    expect(view.getPathname()).toBe('/');
  });
});
