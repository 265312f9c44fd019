import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {TILE_PATHS} from './cityTile';
import {SATELLITE_DETAIL_COLORS, type MapPalette} from './mapPalettes';

interface CityTileLayersProps {
  palette: MapPalette;
  isSatellite: boolean;
}

export function CityTileLayers({
  palette,
  isSatellite,
}: CityTileLayersProps): ReactElement {
  return (
    <>
      <Path
        d={TILE_PATHS.land}
        fill={palette.land}
        stroke={palette.curb}
        strokeWidth={isSatellite ? 2 : 0.5}
      />
      <Path d={TILE_PATHS.alleys} fill={palette.street} />
      <Path d={TILE_PATHS.parks} fill={palette.park} />
      {isSatellite && (
        <>
          <Path
            d={TILE_PATHS.trees + TILE_PATHS.buildings}
            fill={SATELLITE_DETAIL_COLORS.shadow}
            transform="translate(1.6 -1.8)"
          />
          <Path d={TILE_PATHS.trees} fill={SATELLITE_DETAIL_COLORS.tree} />
        </>
      )}
      <Path d={TILE_PATHS.ponds} fill={palette.water} />
      {/* The fill covers the outline where the wings of a building overlap. */}
      <Path
        d={TILE_PATHS.buildings}
        fill="none"
        stroke={palette.buildingOutline}
        strokeWidth={0.9}
      />
      <Path d={TILE_PATHS.buildings} fill={palette.building} />
      {isSatellite && (
        <Path
          d={TILE_PATHS.roofVents}
          fill={SATELLITE_DETAIL_COLORS.roofVent}
        />
      )}
    </>
  );
}
