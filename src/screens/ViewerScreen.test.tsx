import { pressButtonAndWait, pressControl } from '@test/controls';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import { advanceTime, reportLayout } from '@test/renderApp';
import { seedDraft } from '@test/seedStrips';
import { failWrites, openViewer } from '@test/viewerScreenSupport';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { useDraftStore } from '@/stores/draft.store';
import {
  toggleSortOrder,
  updateLibraryFilter,
} from '@/stores/libraryView.store';

const deleteStrip = async () => {
  await pressButtonAndWait('Delete');
  await pressButtonAndWait(
    'Delete',
    within(screen.getByLabelText('Delete this strip?')),
  );
};

const getLayoutName = () =>
  screen.getByText(/ · /).props.children.split(' · ')[1];

describe('paging', () => {
  test('follows the filter and the order of the Library', async () => {
    updateLibraryFilter({ isFavouritesOnly: true });
    toggleSortOrder();
    await openViewer('oldest');

    await pressButtonAndWait('Next strip');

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

    await pressControl('switch', 'Favourite');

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

    await pressButtonAndWait('Go to Library');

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

  await pressControl('switch', 'Favourite');

  expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();
  expect(screen.getByText(/^Couldn’t change the favourite/)).toBeOnTheScreen();
});

describe('Edit again', () => {
  test('opens the Editor with the design of the strip', async () => {
    await openViewer('middle');
    await pressButtonAndWait('More');

    await pressButtonAndWait(/^Edit again/);

    expect(screen).toHavePathname('/editor');
    expect(useDraftStore.getState().draft.design.layoutId).toBe('polaroid');
  });

  test('keeps an unfinished strip when the user declines to discard it', async () => {
    const services = await openViewer('middle');
    const draft = await act(() => seedDraft(services));
    await pressButtonAndWait('More');
    await pressButtonAndWait(/^Edit again/);

    await pressButtonAndWait('Cancel');

    expect(useDraftStore.getState().draft.id).toBe(draft.id);
  });

  test('reports a failure and stays in the Viewer', async () => {
    const services = await openViewer('middle');
    jest.spyOn(services.files, 'copy').mockRejectedValue(new Error('No space'));
    await pressButtonAndWait('More');

    await pressButtonAndWait(/^Edit again/);

    expect(screen.getByText(/^Couldn’t open this strip/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/viewer/middle');
  });
});

describe('the story image', () => {
  const openStorySheet = async () => {
    await pressButtonAndWait('More');
    await pressButtonAndWait(/^Story image/);
    await advanceTime(500);
  };

  test('can be made with Retry after a failed write', async () => {
    const services = await openViewer('middle');
    jest
      .spyOn(services.files, 'writeBytes')
      .mockRejectedValueOnce(new Error('No space'));
    await openStorySheet();

    await pressButtonAndWait('Retry');
    await advanceTime(500);

    expect(screen.getByLabelText('Story image preview')).toBeOnTheScreen();
  });

  test('leaves no temporary file after its sheet closes', async () => {
    const services = await openViewer('middle');
    await openStorySheet();
    expect(await listTemporaryFiles(services)).toHaveLength(1);

    fireEvent(screen.getByLabelText('Story image'), 'accessibilityEscape');
    await advanceTime(300);

    expect(await listTemporaryFiles(services)).toEqual([]);
  });
});
