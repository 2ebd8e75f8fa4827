export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'gray';

/** A colour for text or an icon: a neutral, the accent, or the text colour of a tone. */
export type ForegroundColor = 'text' | 'muted' | 'accent' | 'onAccent' | Tone;

export type Theme = {
  isDark: boolean;
  colors: Record<ForegroundColor | 'background' | 'surface' | 'field' | 'border', string>;
  /** The background that pairs with `colors[tone]`. */
  fills: Record<Tone, string>;
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#f5f6fa',
    surface: '#ffffff',
    field: '#eceff5',
    border: '#e1e5ee',
    text: '#12172a',
    muted: '#5a6379',
    accent: '#2553d6',
    onAccent: '#ffffff',
    blue: '#1f47b8',
    green: '#0b6b45',
    amber: '#8a4b00',
    red: '#b3261e',
    violet: '#5b34b8',
    gray: '#4a5268',
  },
  fills: { blue: '#e7edff', green: '#dcf5e8', amber: '#fff0d1', red: '#fde7e5', violet: '#eee8ff', gray: '#eceff5' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0c0f18',
    surface: '#161b29',
    field: '#202638',
    border: '#293044',
    text: '#f1f3f9',
    muted: '#a0a9bf',
    accent: '#86a4ff',
    onAccent: '#0c0f18',
    blue: '#a9bfff',
    green: '#7ddcb0',
    amber: '#ffcb70',
    red: '#ffa39b',
    violet: '#c9b5ff',
    gray: '#c3cadb',
  },
  fills: { blue: '#1b2850', green: '#10332a', amber: '#3a2a0d', red: '#40191a', violet: '#2b2150', gray: '#232a3d' },
};
