import { buildStrip } from '@test/buildStrip';
import { pressButtonAndWait, pressControl } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';
import { seedStrips } from '@test/seedStrips';
import { resetStores } from '@test/zustandMock';
import { act, screen, within } from '@testing-library/react-native';

import { useLibraryStore } from '@/stores/library.store';

const TILE_NAME = /, January \d+, 2027/;

const STRIPS = [
  { layoutId: 'strip4', frameId: 'blush', favourite: true },
  { layoutId: 'polaroid', frameId: 'blush' },
  { layoutId: 'square', frameId: 'mint', favourite: true },
];

const openLibrary = async () => {
  const services = createTestServices();
  const strips = await seedStrips(services, STRIPS);
  await renderApp(services, '/library');
  return { services, strips };
};

const confirmDeletion = async () => {
  await pressButtonAndWait('Delete');
  await pressButtonAndWait(
    'Delete',
    within(screen.getByLabelText(/^Delete .*\?$/)),
  );
};

const selectAllStrips = async () => {
  await pressButtonAndWait('Select');
  await pressButtonAndWait('Select all');
};

const getTileLayouts = () =>
  screen
    .queryAllByLabelText(TILE_NAME)
    .map((tile) => tile.props.accessibilityLabel.split(',')[0]);

describe('browsing', () => {
  test('Sort reverses the order', async () => {
    await openLibrary();

    await pressButtonAndWait('Sort');

    expect(getTileLayouts()).toEqual(['Square', 'Polaroid', '4-cut strip']);
  });

  test('the favourite and frame filters combine', async () => {
    await openLibrary();

    await pressControl('checkbox', 'Favourites');
    await pressButtonAndWait('Frame');
    await pressControl('radio', 'Blush, 1 strip');

    expect(getTileLayouts()).toEqual(['4-cut strip']);
  });

  test('Clear filters restores the grid when nothing matches', async () => {
    await openLibrary();
    await pressButtonAndWait('Layout');
    await pressControl('radio', 'Single, 0 strips');

    await pressButtonAndWait('Clear filters');

    expect(getTileLayouts()).toHaveLength(3);
  });

  test('Retry shows the strips after a failed read', async () => {
    const services = createTestServices();
    await seedStrips(services, STRIPS);
    resetStores();
    const listSpy = jest
      .spyOn(services.files, 'listDirectory')
      .mockRejectedValue(new Error('I/O error'));
    await renderApp(services, '/library');
    listSpy.mockRestore();

    await pressButtonAndWait('Retry');

    expect(getTileLayouts()).toHaveLength(3);
  });

  test('mounts only the tiles near the screen among 5,000 strips', async () => {
    await openLibrary();
    const summaries = Array.from({ length: 5000 }, () => buildStrip());

    act(() => useLibraryStore.setState({ summaries }));
    await advanceTime(300);

    expect(getTileLayouts().length).toBeGreaterThan(9);
    expect(getTileLayouts().length).toBeLessThan(40);
  });
});

describe('selection', () => {
  test('Select all takes only the strips that the filter shows', async () => {
    const { services } = await openLibrary();
    await pressControl('checkbox', 'Favourites');
    await selectAllStrips();

    await pressButtonAndWait('Share');

    expect(services.sharing.sharedFiles).toHaveLength(2);
  });

  test('Delete skips a selected strip that a filter has since hidden', async () => {
    await openLibrary();
    await selectAllStrips();
    await pressControl('checkbox', 'Favourites');

    await confirmDeletion();

    await pressButtonAndWait('Clear filters');
    expect(getTileLayouts()).toEqual(['Polaroid']);
  });

  test('the toolbar is disabled until a strip is selected', async () => {
    await openLibrary();

    await pressButtonAndWait('Select');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('declining the confirmation deletes nothing', async () => {
    await openLibrary();
    await selectAllStrips();
    await pressButtonAndWait('Delete');

    await pressButtonAndWait('Keep them');

    expect(getTileLayouts()).toHaveLength(3);
  });

  test('a partial delete is reported by count, and the rest stays selected', async () => {
    const { services } = await openLibrary();
    await selectAllStrips();
    jest
      .spyOn(services.files, 'move')
      .mockRejectedValueOnce(new Error('I/O error'));

    await confirmDeletion();

    expect(screen.getByText(/^Deleted 2 of 3\./)).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('a slow delete shows its progress', async () => {
    const { services } = await openLibrary();
    await selectAllStrips();
    let finishDelete;
    jest
      .spyOn(services.files, 'delete')
      .mockResolvedValueOnce()
      .mockReturnValueOnce(new Promise((resolve) => (finishDelete = resolve)));

    await confirmDeletion();

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    // The next test needs the library lock that this delete holds.
    finishDelete();
    await advanceTime(100);
  });

  test('a partial save is reported by count', async () => {
    const { services } = await openLibrary();
    await selectAllStrips();
    services.gallery.saveFile.mockRejectedValueOnce(new Error('No space'));

    await pressButtonAndWait('Save');

    expect(screen.getByText(/^Saved 2 of 3\./)).toBeOnTheScreen();
  });

  test('a slow save shows its progress', async () => {
    const { services } = await openLibrary();
    await selectAllStrips();
    services.gallery.saveFile
      .mockResolvedValueOnce()
      .mockReturnValueOnce(new Promise(() => {}));

    await pressButtonAndWait('Save');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('Print opens the print sheet with the selected strips', async () => {
    const { strips } = await openLibrary();
    await pressButtonAndWait('Select');
    await pressControl('checkbox', /^Square/);
    await pressControl('checkbox', /^Polaroid/);

    await pressButtonAndWait('Print');

    expect(screen).toHavePathname('/print');
    expect(screen).toHaveSearchParams({
      ids: `${strips[1].id},${strips[2].id}`,
    });
  });
});

describe('with the gallery permission denied', () => {
  const openDeniedLibrary = async () => {
    const { services } = await openLibrary();
    services.gallery.requestPermission.mockResolvedValue(false);
    await selectAllStrips();
    return services;
  };

  test('Save offers the system settings instead of saving', async () => {
    const services = await openDeniedLibrary();

    await pressButtonAndWait('Save');
    await pressButtonAndWait('Open Settings');

    expect(services.system.openAppSettings).toHaveBeenCalled();
    expect(services.gallery.savedFiles).toEqual([]);
  });

  test('Share still works', async () => {
    const services = await openDeniedLibrary();

    await pressButtonAndWait('Share');

    expect(services.sharing.sharedFiles).toHaveLength(3);
  });
});
