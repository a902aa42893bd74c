import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

describe('NotFoundScreen', () => {
  it('leads from an unknown link to the Camera', async () => {
    const view = await renderApp(createTestServices(), '/unknown/route');

    fireEvent.press(screen.getByRole('button', { name: 'Open the camera' }));

    expect(view.getPathname()).toBe('/');
  });
});
