export type Tint = 'orange' | 'green' | 'blue' | 'purple' | 'yellow' | 'red';

export type ColorName =
  | 'background'
  | 'surface'
  | 'surfaceVariant'
  | 'outline'
  | 'text'
  | 'textMuted'
  | 'primary'
  | 'onPrimary'
  | 'primaryContainer'
  | 'onPrimaryContainer'
  | 'warningContainer'
  | 'onWarningContainer'
  | 'like'
  | 'error'
  | 'onError'
  | 'errorContainer'
  | 'onErrorContainer'
  | 'inverseSurface'
  | 'onInverseSurface'
  | 'inversePrimary'
  | 'monochrome'
  | 'onMonochrome'
  | 'scrim'
  | 'shadow';

export interface Palette extends Record<ColorName, string> {
  tints: Record<Tint, { fill: string; icon: string }>;
}

export const lightPalette: Palette = {
  background: '#EEF1F5',
  surface: '#FFFFFF',
  surfaceVariant: '#E2E7EE',
  outline: '#788493',
  text: '#242B36',
  textMuted: '#4F5A6B',
  primary: '#1F6763',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CDEAE6',
  onPrimaryContainer: '#124743',
  warningContainer: '#F8E7C2',
  onWarningContainer: '#5E4307',
  like: '#B23A55',
  error: '#A5303C',
  onError: '#FFFFFF',
  errorContainer: '#F9DCE0',
  onErrorContainer: '#7A2330',
  inverseSurface: '#242B36',
  onInverseSurface: '#EAEEF3',
  inversePrimary: '#8CCFC8',
  monochrome: '#000000',
  onMonochrome: '#FFFFFF',
  scrim: '#000000',
  shadow: '#0E131833',
  tints: {
    orange: { fill: '#FBE3D6', icon: '#8A3D16' },
    green: { fill: '#DCEBD0', icon: '#385C1F' },
    blue: { fill: '#D8E6F8', icon: '#28507F' },
    purple: { fill: '#ECDDF0', icon: '#683A75' },
    yellow: { fill: '#F8E7C2', icon: '#6B4E09' },
    red: { fill: '#F9DCE0', icon: '#8C2F3F' },
  },
};

export const darkPalette: Palette = {
  background: '#0E1318',
  surface: '#181F27',
  surfaceVariant: '#242D39',
  outline: '#6B788A',
  text: '#EAEEF3',
  textMuted: '#A9B5C4',
  primary: '#8CCFC8',
  onPrimary: '#0A302D',
  primaryContainer: '#1F4341',
  onPrimaryContainer: '#BFEDE8',
  warningContainer: '#43361A',
  onWarningContainer: '#F3DAA0',
  like: '#F29CB0',
  error: '#F2A2A8',
  onError: '#4A1018',
  errorContainer: '#46252C',
  onErrorContainer: '#F9CDD3',
  inverseSurface: '#EAEEF3',
  onInverseSurface: '#242B36',
  inversePrimary: '#1F6763',
  monochrome: '#FFFFFF',
  onMonochrome: '#000000',
  scrim: '#000000',
  shadow: '#00000066',
  tints: {
    orange: { fill: '#452C20', icon: '#F5BC9D' },
    green: { fill: '#2A3A22', icon: '#B9D9A0' },
    blue: { fill: '#21344B', icon: '#A9C9F0' },
    purple: { fill: '#3A2A42', icon: '#DAB6E4' },
    yellow: { fill: '#43361A', icon: '#F0D392' },
    red: { fill: '#46252C', icon: '#F3B0BA' },
  },
};
