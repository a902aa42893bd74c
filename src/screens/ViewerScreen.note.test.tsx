import { navigateTo, pressButton, pressButtonAndWait } from '@test/controls';
import { advanceTime } from '@test/renderApp';
import { failWrites, openViewer } from '@test/viewerScreenSupport';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readStrip } from '@/actions/readStrip';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const typeNote = async (text) => {
  await pressButtonAndWait('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
};

describe('the note', () => {
  test.each([
    ['Done is pressed', () => pressButton('Done')],
    ['the user goes back', () => act(() => router.back())],
    [
      'the app is backgrounded',
      (services) => act(() => services.system.setAppStatus('background')),
    ],
    ['typing pauses', () => advanceTime(1000)],
  ])('is saved when %s', async (_event, triggerEvent) => {
    const services = await openViewer('middle');
    await typeNote('First snow');

    await triggerEvent(services);
    await advanceTime(100);

    expect((await readStrip(services, 'middle')).note).toBe('First snow');
  });

  test('holds 500 characters, counting a family emoji as one', async () => {
    await openViewer('middle');

    await typeNote(FAMILY_EMOJI.repeat(501));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      FAMILY_EMOJI.repeat(500),
    );
  });

  test('keeps its ending when text is inserted at the limit', async () => {
    await openViewer('middle');
    const fullNote = 'a'.repeat(500);
    await typeNote(fullNote);

    fireEvent.changeText(screen.getByLabelText('Note'), `b${fullNote}`);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(fullNote);
  });

  test('survives a failed save and leaving the screen, until Retry writes it', async () => {
    const services = await openViewer('middle');
    const writeSpy = failWrites(services);
    await typeNote('First snow');
    await pressButtonAndWait('Back');
    writeSpy.mockRestore();
    await navigateTo('/viewer/middle');

    await pressButtonAndWait('Retry');

    expect((await readStrip(services, 'middle')).note).toBe('First snow');
  });
});
