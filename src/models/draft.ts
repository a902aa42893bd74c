import { z } from 'zod';

import { createId } from '@/helpers/createId';

import { createDateCaption } from './caption';
import type { CellSource } from './cellSource';
import { cropSchema, DEFAULT_CROP } from './crop';
import {
  DEFAULT_GAP,
  DEFAULT_RADIUS,
  designSchema,
  exportOptionsSchema,
} from './design';
import { getCutCount, type LayoutId, LAYOUTS } from './layout';
import { captureModeSchema, type Settings } from './settings';
import {
  FORMAT_VERSION,
  getStripDesign,
  idSchema,
  imageFileSchema,
  type Strip,
} from './strip';

export const DRAFTS_DIRECTORY = 'documents/drafts';

const shotSchema = imageFileSchema.extend({ retaken: z.boolean() });

/** A photo of a session. It becomes a cut when a cell shows it and the strip is saved. */
export type Shot = z.infer<typeof shotSchema>;

const draftCellSchema = z.object({
  shotIndex: z.int().nonnegative(),
  crop: cropSchema,
});

/** The strip in progress. It is persisted after each change. */
export const draftSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  createdAt: z.iso.datetime(),
  stage: z.enum(['shooting', 'review', 'editing']),
  captureMode: captureModeSchema,
  /** In capture order; null until taken. Extra shots make it longer than the layout's cut count. */
  shots: z.array(shotSchema.nullable()),
  /** In cell order. With extra shots it starts empty and grows as the user picks in Review. */
  cells: z.array(draftCellSchema),
  design: designSchema,
  exportOptions: exportOptionsSchema,
  /** The saved strip that this draft edits, or null for a new strip. */
  sourceStripId: idSchema.nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

interface DraftOptions {
  settings: Settings;
  layoutId: LayoutId;
  shotCount: number;
  /** The device's BCP 47 tag, for the date caption. */
  locale: string;
}

export const createDraft = ({
  settings,
  layoutId,
  shotCount,
  locale,
}: DraftOptions): Draft => {
  const now = new Date();
  const { font, ...style } = settings.lastStyle;
  const cellCount = shotCount === getCutCount(layoutId) ? shotCount : 0;
  return {
    formatVersion: FORMAT_VERSION,
    id: createId(),
    createdAt: now.toISOString(),
    stage: 'shooting',
    captureMode: settings.captureMode,
    shots: Array.from({ length: shotCount }, () => null),
    cells: Array.from({ length: cellCount }, (_, shotIndex) => ({
      shotIndex,
      crop: DEFAULT_CROP,
    })),
    design: {
      layoutId,
      ...style,
      stickers: [],
      caption: createDateCaption(now, locale, font),
      margin: LAYOUTS[layoutId].defaultMargin,
      gap: DEFAULT_GAP,
      radius: DEFAULT_RADIUS,
      watermark: false,
    },
    exportOptions: { format: settings.format, scale: settings.exportScale },
    sourceStripId: null,
  };
};

/** The shots keep the file names of the strip's cuts. */
export const createDraftFromStrip = (
  strip: Strip,
  settings: Settings,
): Draft => ({
  formatVersion: FORMAT_VERSION,
  id: createId(),
  createdAt: new Date().toISOString(),
  stage: 'editing',
  captureMode: settings.captureMode,
  shots: strip.cuts.map((cut) => shotSchema.parse(cut)),
  cells: strip.cuts.map(({ crop }, shotIndex) => ({ shotIndex, crop })),
  design: getStripDesign(strip),
  exportOptions: { format: strip.format, scale: strip.scale },
  sourceStripId: strip.id,
});

export const getDraftDirectory = (draftId: string): string =>
  `${DRAFTS_DIRECTORY}/${draftId}`;

export const getShotPath = (draftId: string, filePath: string): string =>
  `${getDraftDirectory(draftId)}/${filePath}`;

export const getShotSource = (
  draftId: string,
  { filePath, width, height }: Shot,
  crop = DEFAULT_CROP,
): CellSource => ({
  path: getShotPath(draftId, filePath),
  width,
  height,
  crop,
});

/** Returns the photo of each cell of the layout, with null for an empty cell. */
export const getDraftCellSources = (draft: Draft): (CellSource | null)[] =>
  Array.from({ length: getCutCount(draft.design.layoutId) }, (_, index) => {
    const cell = draft.cells[index];
    const shot = cell && draft.shots[cell.shotIndex];
    return shot ? getShotSource(draft.id, shot, cell.crop) : null;
  });
