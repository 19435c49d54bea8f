import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/metrics';

export const BAR_HEIGHT = 48;
export const BAR_TITLE_FONT_SIZE = 18;

const LARGE_TITLE_HEIGHT = 56;
const MIN_WINDOW_HEIGHT_FOR_LARGE_TITLE = 560;
const MAX_TITLE_FONT_SIZE = 34;
const MIN_TITLE_FONT_SIZE = 22;

/** Average glyph widths of the title's font, as fractions of the font size. */
const LATIN_GLYPH_WIDTH = 0.61;
const CJK_GLYPH_WIDTH = 1;
const CJK_CHARACTERS = /[\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef]/g;

interface PageDimensions {
  pageWidth: number;
  windowHeight: number;
  insets: { top: number; left: number; right: number };
}

export interface PageGeometry {
  paddingLeft: number;
  paddingRight: number;
  contentWidth: number;
  barTop: number;
  /** The scroll distance over which the large title moves into the bar; 0 without a large title. */
  collapseDistance: number;
}

export function getPageGeometry(
  { pageWidth, windowHeight, insets }: PageDimensions,
  isScrollable: boolean,
): PageGeometry {
  const safeWidth = pageWidth - insets.left - insets.right;
  // The content of a fixed page spans the window, so its header does too.
  const maxWidth = isScrollable ? MAX_CONTENT_WIDTH : Infinity;
  const contentWidth = Math.min(safeWidth - 2 * GUTTER, maxWidth);
  const margin = (safeWidth - contentWidth) / 2;
  const hasLargeTitle = isScrollable && windowHeight >= MIN_WINDOW_HEIGHT_FOR_LARGE_TITLE;
  return {
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    contentWidth,
    barTop: insets.top,
    collapseDistance: hasLargeTitle ? LARGE_TITLE_HEIGHT : 0,
  };
}

/** Returns the largest title size at which `title` is estimated to fit `width` on one line. */
export function fitTitleFontSize(title: string, width: number): number {
  const cjkCount = title.match(CJK_CHARACTERS)?.length ?? 0;
  const widthInEm = cjkCount * CJK_GLYPH_WIDTH + (title.length - cjkCount) * LATIN_GLYPH_WIDTH;
  return Math.max(
    MIN_TITLE_FONT_SIZE,
    Math.min(MAX_TITLE_FONT_SIZE, Math.floor(width / widthInEm)),
  );
}
