// Every colour, typeface and measure in the app. LOOK.md says what each is for.
const darkInk = '#221A10';

const light = {
  page: '#FBF3DF',
  card: '#FFFDF6',
  well: '#F2E6C8',
  ink: darkInk,
  muted: '#66563C',
  rind: '#F7C948',
  annatto: '#F5923A',
  cellar: '#1C6557',
  wax: '#A92A20',
  onFill: darkInk,
  onWax: '#FFFDF6',
  cream: '#FFFDF6',
  marked: '#FDEBB9',
  edge: darkInk,
  fieldEdge: '#85734F',
  rule: '#E6D8B4',
  shadow: darkInk,
  backdrop: 'rgba(34, 26, 16, 0.55)',
  bar: darkInk,
  onBar: '#D9CAA8',
  /** One for each make in a comparison. */
  series: [
    darkInk,
    '#1C6557',
    '#A92A20',
    '#2456A6',
    '#9A5B00',
    '#7A3B96',
    '#4F7000',
    '#B0306E',
    '#00718A',
    '#6B6257',
  ],
};

export type Colours = typeof light;

const dark: Colours = {
  page: '#16130D',
  card: '#241F16',
  well: '#1C1811',
  ink: '#F8EFD9',
  muted: '#C4B391',
  rind: '#F2C654',
  annatto: '#F7A052',
  cellar: '#7CD0BD',
  wax: '#FF9488',
  onFill: darkInk,
  onWax: darkInk,
  cream: '#FFFDF6',
  marked: '#43361A',
  edge: '#52462F',
  fieldEdge: '#7D6E50',
  rule: '#3A3222',
  shadow: 'transparent',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  bar: '#241F16',
  onBar: '#C4B391',
  series: [
    '#F8EFD9',
    '#7CD0BD',
    '#FF9488',
    '#8FB8FF',
    '#F2C654',
    '#D2A3EC',
    '#B5D66A',
    '#FF9CCB',
    '#5FD0EC',
    '#B3A896',
  ],
};

export const colours = { light, dark };

export const fonts = {
  title: 'BricolageGrotesque_700Bold',
  text: 'NunitoSans_400Regular',
  strong: 'NunitoSans_800ExtraBold',
  figure: 'SpaceGrotesk_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.title, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  titleLong: { fontFamily: fonts.title, fontSize: 24, lineHeight: 29, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.title, fontSize: 20, lineHeight: 25 },
  subheading: { fontFamily: fonts.title, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.text, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.text, fontSize: 12, lineHeight: 16 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.figure, fontSize: 16, lineHeight: 22 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 14, lineHeight: 19 },
  figureLarge: { fontFamily: fonts.figure, fontSize: 22 },
  figureHuge: { fontFamily: fonts.figure, fontSize: 64, letterSpacing: -1.5 },
  figureLong: { fontFamily: fonts.figure, fontSize: 36, letterSpacing: -0.5 },
  unit: { fontFamily: fonts.figure, fontSize: 22, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** These would not fit the screen at twice their size. All but the tab label are large already. */
export const mostTextScale: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  titleLong: 1.4,
  heading: 1.7,
  figureLarge: 1.5,
  figureHuge: 1.1,
  figureLong: 1.1,
  unit: 1.1,
  tab: 1.3,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const corners = { field: 14, button: 18, card: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  outline: 2,
  shadow: 3,
  target: 48,
  twoPanes: 600,
  twoColumns: 1100,
  listMin: 260,
  narrowList: 320,
  listMax: 400,
  column: 640,
  shortWindow: 640,
} as const;
