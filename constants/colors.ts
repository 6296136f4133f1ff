export const colorTokens = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  border: '#E5E5EA',
  inputBorder: '#8E8E93',
  control: '#EFEFEF',
  tile: '#F3F1EC',
  text: '#1C1C1E',
  textSecondary: '#636366',
  textDisabled: '#B4B4B8',
  textOnDark: '#FFFFFF',
  overline: '#8A5A00',
  error: '#C4281C',
  errorBackground: '#FDEEEC',
  success: '#1B7535',
  successBackground: '#E4F3E8',
  gold: '#FFB020',
  goldLight: '#FFD95A',
  goldBackground: '#FFF6DA',
  highlight: '#FFEBAD',
  silhouette: '#7F7F84',
  cameraPanel: '#141416CC',
  /** Keeps `text` readable on any picture. */
  pictureWash: '#FFFFFF88',
  scrim: '#00000080',
  transparent: '#FFFFFF00',
  /** Invisible. On Android, gesture handlers receive touches through a view without a background. */
  touchBarrier: '#00000001',
} as const;

export type ColorToken = keyof typeof colorTokens;

export const gradients = {
  primary: ['#5E5E5E', '#3E3E3E', '#1F1F1F'],
  activeDisc: ['#808080', '#606060', '#2D2D2D', '#131313'],
  gold: [colorTokens.goldLight, colorTokens.gold],
  pageFade: [`${colorTokens.page}00`, colorTokens.page],
  stage: ['#FBF9F5', '#E9E3D8'],
  presentation: ['#57534D', '#1B1A19'],
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0px 2px 10px #0000000D',
  floating: '0px 2px 25px #00000026',
  disc: '0px 3px 8px #00000059',
  goldGlow: '0px 0px 18px #FFB02080',
} as const;

/** Colours inside a 3D scene. */
export const sceneColors = {
  plinth: '#FFFFFF',
  plinthShade: '#AFA696',
  shadow: '#33281A',
  neutralSurface: '#C9C5BD',
} as const;

export const postcardColors = {
  wall: '#1F2850',
  archCenter: '#6A7AC6',
  archEdge: '#28346C',
  ornament: '#D4AF63',
  plinthTop: '#FBF8F1',
  plinthSide: '#E9E4D8',
  plinthShade: '#CBC4B4',
} as const;

/** The folds of the curtain that opens on a signed work. */
export const curtainColors = { light: '#B3322B', shade: '#6E1615' } as const;

/** The wall behind the picture of each idea in the Workshop. */
export const ideaColors = {
  person: '#3F4A85',
  bird: '#EFDDB2',
  fourLegs: '#AFCFD6',
  face: '#3C6054',
  free: '#E9C4B6',
} as const;
