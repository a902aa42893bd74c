export interface FontService {
  /** Reads a bundled font, given the value of its `.ttf` import. */
  readFont: (assetModule: number) => Promise<Uint8Array>;
  /**
   * Returns extra fonts for the characters of `text` that the caption fonts lack, as family name and
   * asset module. A phone returns none, because Skia falls back to its system fonts.
   */
  getFallbackFonts: (text: string) => Record<string, number>;
}
