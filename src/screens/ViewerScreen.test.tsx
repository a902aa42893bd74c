import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp, reportLayout } from '@test/renderApp';
import { seedDraft, seedStrips } from '@test/seedStrips';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readStrip } from '@/actions/readStrip';
import { TEMPORARY_DIRECTORY } from '@/actions/temporaryFiles';
import { useDraftStore } from '@/stores/draft.store';
import {
  toggleSortOrder,
  updateLibraryFilter,
} from '@/stores/libraryView.store';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const STRIPS = [
  { id: 'newest', layoutId: 'strip4', favourite: true },
  { id: 'middle', layoutId: 'polaroid' },
  { id: 'oldest', layoutId: 'square', favourite: true },
];

const navigate = async (url) => {
  act(() => router.push(url));
  await advanceTime(100);
};

/** Opens the Viewer on top of the Library. */
const openViewer = async (stripId, strips = STRIPS) => {
  const services = createTestServices();
  await seedStrips(services, strips);
  await renderApp(services, '/library');
  await navigate(`/viewer/${stripId}`);
  return services;
};

const press = async (name, role = 'button', container = screen) => {
  fireEvent.press(container.getByRole(role, { name }));
  await advanceTime(300);
};

const deleteStrip = async () => {
  await press('Delete');
  await press(
    'Delete',
    'button',
    within(screen.getByLabelText('Delete this strip?')),
  );
};

const typeNote = async (text) => {
  await press('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
};

const failWrites = (services) =>
  jest
    .spyOn(services.files, 'writeText')
    .mockRejectedValue(new Error('No space'));

const getLayoutName = () =>
  screen.getByText(/ · /).props.children.split(' · ')[1];

describe('paging', () => {
  test('follows the filter and the order of the Library', async () => {
    updateLibraryFilter({ isFavouritesOnly: true });
    toggleSortOrder();
    await openViewer('oldest');

    await press('Next strip');

    expect(getLayoutName()).toBe('4-cut strip');
  });

  test('opens a just-saved strip that the filter hides', async () => {
    updateLibraryFilter({ isFavouritesOnly: true });

    await openViewer('middle?saved=1');

    expect(getLayoutName()).toBe('Polaroid');
  });

  test('stays on a strip that stops matching the favourites filter', async () => {
    updateLibraryFilter({ isFavouritesOnly: true });
    await openViewer('newest');

    await press('Favourite', 'switch');

    expect(getLayoutName()).toBe('4-cut strip');
    expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();
  });

  test('mounts only the current strip and its neighbours', async () => {
    const strips = Array.from({ length: 7 }, (_, index) => ({
      id: `strip-${index + 1}`,
    }));
    await openViewer('strip-4', strips);

    await reportLayout();

    const pages = screen.getAllByLabelText(/^Strip \d of 7$/, {
      includeHiddenElements: true,
    });
    expect(pages).toHaveLength(3);
  });

  test('an unknown id leads to the Library', async () => {
    await openViewer('unknown');

    await press('Go to Library');

    expect(screen).toHavePathname('/library');
  });
});

describe('deleting', () => {
  test.each([
    ['next', 'middle', 'Square'],
    ['previous', 'oldest', 'Polaroid'],
  ])(
    'moves to the %s strip from the %s one',
    async (_direction, stripId, expectedLayout) => {
      await openViewer(stripId);

      await deleteStrip();

      expect(getLayoutName()).toBe(expectedLayout);
    },
  );

  test('goes back when no strip is left', async () => {
    await openViewer('only', [{ id: 'only' }]);

    await deleteStrip();

    expect(screen).toHavePathname('/library');
  });
});

test('the heart changes back when the favourite cannot be written', async () => {
  failWrites(await openViewer('middle'));

  await press('Favourite', 'switch');

  expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();
  expect(screen.getByText(/^Couldn’t change the favourite/)).toBeOnTheScreen();
});

describe('the note', () => {
  test.each([
    [
      'Done is pressed',
      () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
    ],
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
    await press('Back');
    writeSpy.mockRestore();
    await navigate('/viewer/middle');

    await press('Retry');

    expect((await readStrip(services, 'middle')).note).toBe('First snow');
  });
});

describe('Edit again', () => {
  test('opens the Editor with the design of the strip', async () => {
    await openViewer('middle');
    await press('More');

    await press(/^Edit again/);

    expect(screen).toHavePathname('/editor');
    expect(useDraftStore.getState().draft.design.layoutId).toBe('polaroid');
  });

  test('keeps an unfinished strip when the user declines to discard it', async () => {
    const services = await openViewer('middle');
    const draft = await act(() => seedDraft(services));
    await press('More');
    await press(/^Edit again/);

    await press('Cancel');

    expect(useDraftStore.getState().draft.id).toBe(draft.id);
  });

  test('reports a failure and stays in the Viewer', async () => {
    const services = await openViewer('middle');
    jest.spyOn(services.files, 'copy').mockRejectedValue(new Error('No space'));
    await press('More');

    await press(/^Edit again/);

    expect(screen.getByText(/^Couldn’t open this strip/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/viewer/middle');
  });
});

describe('the story image', () => {
  const openStorySheet = async () => {
    await press('More');
    await press(/^Story image/);
    await advanceTime(500);
  };

  test('can be made with Retry after a failed write', async () => {
    const services = await openViewer('middle');
    jest
      .spyOn(services.files, 'writeBytes')
      .mockRejectedValueOnce(new Error('No space'));
    await openStorySheet();

    await press('Retry');
    await advanceTime(500);

    expect(screen.getByLabelText('Story image preview')).toBeOnTheScreen();
  });

  test('leaves no temporary file after its sheet closes', async () => {
    const { files } = await openViewer('middle');
    await openStorySheet();
    expect(await files.listDirectory(TEMPORARY_DIRECTORY)).toHaveLength(1);

    fireEvent(screen.getByLabelText('Story image'), 'accessibilityEscape');
    await advanceTime(300);

    expect(await files.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});
