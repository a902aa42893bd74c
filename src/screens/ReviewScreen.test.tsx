import { pressButtonAndWait, pressControl } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { seedDraft } from '@test/seedStrips';
import { screen } from '@testing-library/react-native';

import { getDraftDirectory } from '@/models/draft';
import { getCutCount, LAYOUT_IDS } from '@/models/layout';
import { useDraftStore } from '@/stores/draft.store';

const openReview = async (draftOptions = {}) => {
  const services = createTestServices();
  const draft = await seedDraft(services, { stage: 'review', ...draftOptions });
  const view = await renderApp(services, '/review');
  return { services, draft, view };
};

const pickShots = async (...numbers) => {
  for (const number of numbers)
    await pressControl('checkbox', `Shot ${number}`);
};

const getPickedShotIndexes = () =>
  useDraftStore.getState().draft.cells.map((cell) => cell.shotIndex);

describe('ReviewScreen', () => {
  it.each(LAYOUT_IDS)('offers to reshoot each cut of %s', async (layoutId) => {
    await openReview({ layoutId });

    expect(
      screen.getAllByRole('button', { name: /^Reshoot cut/ }),
    ).toHaveLength(getCutCount(layoutId));
  });

  it('opens the Editor on Finish', async () => {
    const { view } = await openReview();

    await pressButtonAndWait('Finish');

    expect(view.getPathname()).toBe('/editor');
  });

  it('keeps the cuts when the user declines to discard them', async () => {
    const { draft } = await openReview();

    await pressButtonAndWait('Close');
    await pressButtonAndWait('Keep them');

    expect(useDraftStore.getState().draft.shots).toEqual(draft.shots);
  });

  it('deletes the cuts when the user discards them', async () => {
    const { services, draft } = await openReview();

    await pressButtonAndWait('Close');
    await pressButtonAndWait('Discard');

    expect(await services.files.exists(getDraftDirectory(draft.id))).toBe(
      false,
    );
  });

  it('shows an empty state when there is no draft', async () => {
    await renderApp(createTestServices(), '/review');

    expect(screen.getByText('No cuts to review')).toBeVisible();
  });
});

describe('ReviewScreen with extra shots', () => {
  it('fills the cells in the order of the taps', async () => {
    await openReview({ shotCount: 6 });

    await pickShots(5, 2, 6);

    expect(getPickedShotIndexes()).toEqual([4, 1, 5]);
  });

  it('takes a picked shot out on a second tap', async () => {
    await openReview({ shotCount: 6 });

    await pickShots(5, 2, 6, 2);

    expect(getPickedShotIndexes()).toEqual([4, 5]);
  });

  it('refuses a pick when every cell is filled', async () => {
    await openReview({ shotCount: 6 });

    await pickShots(1, 2, 3, 4, 5);

    expect(getPickedShotIndexes()).toEqual([0, 1, 2, 3]);
    expect(screen.getByText(/The strip is full/)).toBeOnTheScreen();
  });

  it('disables Finish while a cell is empty', async () => {
    await openReview({ shotCount: 6 });

    await pickShots(1, 2, 3);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });
});
