import { create } from 'zustand';

import { EMPTY_STATS, type Stats } from '@/models/stats';

/** Change it with the actions in `recordStats`, which also persist it. */
export const useStatsStore = create<Stats>(() => EMPTY_STATS);
