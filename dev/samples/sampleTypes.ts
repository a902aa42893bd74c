import type { Caption } from '@/models/caption';
import type { Design } from '@/models/design';
import type { Draft } from '@/models/draft';
import type { Strip } from '@/models/strip';

interface DesignSample extends Partial<Omit<Design, 'caption'>> {
  caption?: Partial<Caption>;
}

export type StripSample = DesignSample &
  Partial<Pick<Strip, 'createdAt' | 'favourite' | 'note' | 'format' | 'scale'>>;

/** Omitted design fields take the defaults of a new strip. */
export interface DraftSample extends DesignSample {
  /** At `shooting`, half of the shots are taken. */
  stage: Draft['stage'];
  /** With extra shots, no cell is picked before the `editing` stage. */
  extraShotCount?: number;
}
