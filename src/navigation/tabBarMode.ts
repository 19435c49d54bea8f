const MIN_TABLET_SIDE = 600;

export type TabBarMode = 'bar' | 'rail' | 'card';

/** A phone has a bottom bar, or a left rail in landscape. A tablet has a floating card. */
export function getTabBarMode({ width, height }: { width: number; height: number }): TabBarMode {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) return 'card';
  return width > height ? 'rail' : 'bar';
}
