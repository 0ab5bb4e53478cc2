export const lightTheme = {
  isDark: false,
  colors: {
    background: '#F5F8F5',
    card: '#FFFFFF',
    text: '#14211A',
    secondaryText: '#55645B',
    divider: '#E0E7E1',
    outline: '#7F8D84',
    primary: '#1F7A3B',
    onPrimary: '#FFFFFF',
    gradientStart: '#14562A',
    gradientEnd: '#26813F',
    onGradient: '#FFFFFF',
    onGradientInverse: '#14211A',
    gradientHighlight: '#FFFFFF0F',
    gradientControl: '#FFFFFF1F',
    green: '#1B6E35',
    amber: '#8F5300',
    red: '#B92B27',
    blue: '#1D5BB8',
    violet: '#6640BF',
    rose: '#B02D65',
    teal: '#0A6B73',
  },
  /** The background on which the color of the same name is drawn. */
  tints: {
    green: '#E4F3E8',
    amber: '#FFF2DC',
    red: '#FDEBE9',
    blue: '#E7F0FD',
    violet: '#F0EBFC',
    rose: '#FCE8F0',
    teal: '#DFF3F4',
  },
  shadows: {
    card: '0 1px 2px #14211A14, 0 4px 12px #14211A0A',
    floating: '0 6px 16px #14211A3D',
  },
}

export type Theme = typeof lightTheme
export type ColorName = keyof Theme['colors']
export type Tone = keyof Theme['tints']

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0F1512',
    card: '#19221D',
    text: '#EDF3EE',
    secondaryText: '#A3B3A8',
    divider: '#2A362F',
    outline: '#6F8076',
    primary: '#72D28D',
    onPrimary: '#07210F',
    gradientStart: '#0F2E1A',
    gradientEnd: '#17482A',
    onGradient: '#FFFFFF',
    onGradientInverse: '#14211A',
    gradientHighlight: '#FFFFFF0F',
    gradientControl: '#FFFFFF1F',
    green: '#86DB9E',
    amber: '#F5BE6B',
    red: '#FF9D96',
    blue: '#93BCFA',
    violet: '#BFA8F7',
    rose: '#F79DC2',
    teal: '#75D5DC',
  },
  tints: {
    green: '#1A3524',
    amber: '#382A12',
    red: '#3E1D1B',
    blue: '#172A45',
    violet: '#2A2145',
    rose: '#3D1C2B',
    teal: '#113336',
  },
  shadows: {
    card: '0 1px 2px #00000033',
    floating: '0 6px 16px #00000080',
  },
}
