export interface ColorScheme {
  name: 'dark' | 'light';
  page: string;
  /** Bars, sheets and dialogs. */
  chrome: string;
  /** Icon tiles and floating bars. */
  raised: string;
  /** Translucent tints, weakest first. */
  fill: string;
  highlight: string;
  hairline: string;
  rim: string;
  scrim: string;
  text: string;
  muted: string;
  faint: string;
  accent: string;
  accentText: string;
  accentFill: string;
  onAccent: string;
  success: string;
  warning: string;
  danger: string;
}

/** The colours of text and icons. */
export type Tone =
  | 'text'
  | 'muted'
  | 'faint'
  | 'accent'
  | 'accentText'
  | 'onAccent'
  | 'success'
  | 'warning'
  | 'danger';

export const COLOR_SCHEMES: Record<ColorScheme['name'], ColorScheme> = {
  dark: {
    name: 'dark',
    page: '#080a0f',
    chrome: '#0c0f18',
    raised: '#11162a',
    fill: '#7c92c40d',
    highlight: '#7c92c41a',
    hairline: '#7c92c429',
    rim: '#7c92c457',
    scrim: '#00000094',
    text: '#e2e8f4',
    muted: '#8a98b8',
    faint: '#7886a6',
    accent: '#5b8aff',
    accentText: '#a9c0ff',
    accentFill: '#5b8aff40',
    onAccent: '#080a0f',
    success: '#5fd49a',
    warning: '#f3d27d',
    danger: '#ff8585',
  },
  light: {
    name: 'light',
    page: '#f4f6fb',
    chrome: '#eaeef7',
    raised: '#dde4f2',
    fill: '#344a820f',
    highlight: '#344a821a',
    hairline: '#344a822e',
    rim: '#344a8252',
    scrim: '#00000094',
    text: '#171d2e',
    muted: '#4d5a78',
    faint: '#586480',
    accent: '#2a58cf',
    accentText: '#1f47ad',
    accentFill: '#2a58cf24',
    onAccent: '#f4f6fb',
    success: '#146c43',
    warning: '#775c0c',
    danger: '#b3261e',
  },
};
