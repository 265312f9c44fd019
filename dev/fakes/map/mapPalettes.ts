const LIGHT_PALETTE = {
  street: '#FFFFFF',
  curb: '#D7DAE1',
  land: '#EEF0F3',
  park: '#CFEBD3',
  water: '#BFDDF7',
  building: '#E0E2E8',
  buildingOutline: '#D0D3DB',
  label: '#565D6D',
};

export type MapPalette = typeof LIGHT_PALETTE;

export const MAP_PALETTES = {
  light: LIGHT_PALETTE,
  dark: {
    street: '#282F3C',
    curb: '#13171E',
    land: '#181C25',
    park: '#1A3329',
    water: '#17304F',
    building: '#1F2530',
    buildingOutline: '#2C3442',
    label: '#C3CAD6',
  },
  satellite: {
    street: '#45484C',
    curb: '#A3A093',
    land: '#77786C',
    park: '#55703F',
    water: '#2C4F5C',
    building: '#B4B1A8',
    buildingOutline: '#D2CFC6',
    label: '#FFFFFF',
  },
} satisfies Record<string, MapPalette>;

export const SATELLITE_DETAIL_COLORS = {
  shadow: '#00000059',
  tree: '#33502B',
  roofVent: '#8B8A85',
};
