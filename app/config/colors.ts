export type Tone = 'primary' | 'success' | 'info' | 'accent' | 'warning' | 'danger' | 'neutral';

export interface ToneColors {
  /** For text and icons. Has a contrast of 4.5 on `tint`, `background` and `surface`. */
  foreground: string;
  tint: string;
}

export interface Colors {
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  primaryFill: string;
  dangerFill: string;
  /** For text and icons on `primaryFill` and `dangerFill`. */
  onFill: string;
  /** For tracks and dividers on `primaryFill`. Not for text. */
  onFillTrack: string;
  warningBorder: string;
  switchTrack: string;
  hoverLayer: string;
  pressedLayer: string;
  scrim: string;
  shadow: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** Chart fills per visit type. They differ in lightness as well as in hue. */
  chartColors: { walk_in: string; be_back: string; appointment: string };
}

const fillColors = {
  primaryFill: '#D80F45',
  dangerFill: '#B42318',
  onFill: '#FFFFFF',
  onFillTrack: 'rgba(255, 255, 255, 0.3)',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...fillColors,
    background: '#FFFFFF',
    surface: '#F5F5F5',
    border: '#E2E2E6',
    text: '#212121',
    secondaryText: '#63636B',
    warningBorder: '#E8920A',
    switchTrack: '#8E8E96',
    hoverLayer: 'rgba(0, 0, 0, 0.04)',
    pressedLayer: 'rgba(0, 0, 0, 0.12)',
    scrim: 'rgba(0, 0, 0, 0.45)',
    shadow: 'rgba(0, 0, 0, 0.16)',
  },
  tones: {
    primary: { foreground: '#D80F45', tint: '#FFF0F3' },
    success: { foreground: '#047857', tint: '#D9F7E9' },
    info: { foreground: '#1D4ED8', tint: '#E0EAFF' },
    accent: { foreground: '#0E6A80', tint: '#DDF3F8' },
    warning: { foreground: '#92400E', tint: '#FEF0CD' },
    danger: { foreground: '#B42318', tint: '#FEE9E7' },
    neutral: { foreground: '#5A5A62', tint: '#E6E6EA' },
  },
  chartColors: { walk_in: '#D80F45', be_back: '#1D4ED8', appointment: '#3597B0' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...fillColors,
    background: '#010101',
    surface: '#161618',
    border: '#2C2C30',
    text: '#E5E5E7',
    secondaryText: '#A1A1AA',
    warningBorder: '#F5A524',
    switchTrack: '#68686F',
    hoverLayer: 'rgba(255, 255, 255, 0.06)',
    pressedLayer: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.7)',
    shadow: 'rgba(0, 0, 0, 0.6)',
  },
  tones: {
    primary: { foreground: '#FF6B8A', tint: '#38101B' },
    success: { foreground: '#4ADE9F', tint: '#0C2E22' },
    info: { foreground: '#8AB4FF', tint: '#13244A' },
    accent: { foreground: '#6FD3E8', tint: '#0B2C35' },
    warning: { foreground: '#FBBF47', tint: '#3A2A08' },
    danger: { foreground: '#FF8F85', tint: '#3D1411' },
    neutral: { foreground: '#B4B4BC', tint: '#2C2C30' },
  },
  chartColors: { walk_in: '#FF6B8A', be_back: '#8AB4FF', appointment: '#2E8CA3' },
};

export type ForegroundColor = Tone | 'text' | 'secondaryText' | 'onFill' | 'primaryFill';

export function getForegroundColor({ colors, tones }: Theme, color: ForegroundColor): string {
  switch (color) {
    case 'text':
    case 'secondaryText':
    case 'onFill':
    case 'primaryFill':
      return colors[color];
    default:
      return tones[color].foreground;
  }
}
