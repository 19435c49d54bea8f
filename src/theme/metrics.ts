export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER = { sm: 6, md: 10, lg: 16, pill: 999 } as const;

export const GUTTER = SPACE.lg;
export const BORDER_WIDTH = 1;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 680;
