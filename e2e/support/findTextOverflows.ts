import type { Page } from '@playwright/test';

/** Icons are text in this font, and do not follow the system's text size. */
const ICON_FONT_FAMILY = 'material-community';

/** Enlarges all text as the system's text size setting does. Call it once, as the last step. */
export const scaleText = (page: Page, factor: number): Promise<void> =>
  page.evaluate(
    ([scale, iconFontFamily]) => {
      const textStyles = [
        ...document.querySelectorAll<HTMLElement>(
          '#root [dir], input, textarea',
        ),
      ]
        .map((element) => {
          const { fontFamily, fontSize, lineHeight } =
            getComputedStyle(element);
          return { element, fontFamily, fontSize, lineHeight };
        })
        .filter(({ fontFamily }) => !fontFamily.includes(iconFontFamily));
      for (const { element, fontSize, lineHeight } of textStyles) {
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        if (lineHeight !== 'normal') {
          element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        }
      }
    },
    [factor, ICON_FONT_FAMILY] as const,
  );

/** Describes each visible text that is truncated, clipped, outside its control or split inside a word. */
export const findTextOverflows = (page: Page): Promise<string[]> =>
  page.evaluate((iconFontFamily) => {
    const TOLERANCE_PX = 1.5;
    const CONTROL_SELECTOR =
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

    const measureRange = (node: Node, start: number, end: number) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    };

    const isTruncated = (element: Element) => {
      const { overflowX, webkitLineClamp } = getComputedStyle(element);
      if (overflowX === 'visible') return false;
      return (
        element.scrollWidth > element.clientWidth ||
        (webkitLineClamp !== 'none' &&
          element.scrollHeight > element.clientHeight + 4)
      );
    };

    const hasSplitWord = (node: Text) =>
      [...node.data.matchAll(/\p{Script=Latin}{2,}/gu)].some((match) => {
        const end = match.index + match[0].length;
        const rects = measureRange(node, match.index, end).getClientRects();
        return new Set([...rects].map(({ top }) => Math.round(top))).size > 1;
      });

    /** Checks each axis against the ancestors up to the first one that scrolls along it. */
    const isOutsideContainer = (node: Text, element: Element) => {
      // Glyphs can be taller than their line, so the vertical extent is the element's.
      const { top, bottom } = element.getBoundingClientRect();
      const range = measureRange(node, 0, node.data.trimEnd().length);
      const { left, right } = range.getBoundingClientRect();
      let scrollsX = false;
      let scrollsY = false;
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        scrollsX ||= ['auto', 'scroll'].includes(overflowX);
        scrollsY ||= ['auto', 'scroll'].includes(overflowY);
        const isBoundary =
          overflowX !== 'visible' || box.matches(CONTROL_SELECTOR);
        if (!isBoundary || display === 'contents') continue;
        const bounds = box.getBoundingClientRect();
        const excessX = Math.max(bounds.left - left, right - bounds.right);
        const excessY = Math.max(bounds.top - top, bottom - bounds.bottom);
        if (!scrollsX && excessX > TOLERANCE_PX) return true;
        if (!scrollsY && excessY > TOLERANCE_PX) return true;
      }
      return false;
    };

    const overflows = new Set<string>();
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      const isLabel =
        node.data.trim() !== '' &&
        element.checkVisibility({ opacityProperty: true }) &&
        !getComputedStyle(element).fontFamily.includes(iconFontFamily);
      if (!isLabel) continue;
      const text = element.textContent;
      if (isTruncated(element)) overflows.add(`truncated: ${text}`);
      else if (hasSplitWord(node)) overflows.add(`split in a word: ${text}`);
      else if (isOutsideContainer(node, element)) {
        overflows.add(`outside its container: ${text}`);
      }
    }
    return [...overflows];
  }, ICON_FONT_FAMILY);
