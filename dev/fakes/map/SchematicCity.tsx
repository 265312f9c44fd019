import {minBy, range} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Text} from 'react-native-svg';

import {projectToOffset} from '@/models/mapCamera';
import type {MapCamera} from '@/platform/map';
import {FONT_FAMILIES} from '@/theme/tokens';

import {ADDRESS_POSITION, BLOCK_SIZE, TILE_SIZE} from './cityTile';
import {CityTileLayers} from './CityTileLayers';
import type {MapPalette} from './mapPalettes';
import sampleAddresses from '../../fake-geocoder/addresses.json';
import type {SampleAddress} from '../../fake-geocoder/matchAddresses';

const METERS_PER_DEGREE_OF_LATITUDE = 111_320;
const GRID_ROTATION_DEGREES = -8;
const MIN_TRUE_SCALE_ZOOM = 15;
const MIN_STREET_NAME_ZOOM = 17;
const STREET_NAME_FONT_SIZE = 11;
const STREET_NAME_OFFSET_METERS = 34;

interface SchematicCityProps {
  camera: MapCamera;
  size: {width: number; height: number};
  palette: MapPalette;
  isSatellite: boolean;
}

function findNearestSampleAddress({center}: MapCamera): SampleAddress {
  return minBy(sampleAddresses, ({lat, lon}) =>
    Math.hypot(lat - center.lat, lon - center.lon),
  )!;
}

function calculateDpPerMeter(camera: MapCamera): number {
  const {lat, lon} = camera.center;
  return projectToOffset(
    {lat: lat - 1 / METERS_PER_DEGREE_OF_LATITUDE, lon},
    camera,
  ).y;
}

/** The start positions, on one axis, of the tiles within `radius` of `center`. */
function listTilePositions(
  center: number,
  radius: number,
  tileLength: number,
): number[] {
  return range(
    Math.floor((center - radius) / tileLength),
    Math.ceil((center + radius) / tileLength),
  ).map(index => index * tileLength);
}

export function SchematicCity({
  camera,
  size,
  palette,
  isSatellite,
}: SchematicCityProps): ReactElement {
  // Anchoring the grid at an address gives every map of that place the same streets.
  const [anchorAddress] = useState(() => findNearestSampleAddress(camera));
  const anchor = projectToOffset(anchorAddress, camera);
  // Enlarging the blocks at low zoom levels bounds the number of visible tiles.
  const enlargement =
    2 ** Math.max(0, Math.ceil(MIN_TRUE_SCALE_ZOOM - camera.zoom));
  const scale =
    enlargement *
    calculateDpPerMeter({center: anchorAddress, zoom: camera.zoom});

  const angle = (GRID_ROTATION_DEGREES * Math.PI) / 180;
  const centerX =
    ADDRESS_POSITION.x -
    (anchor.x * Math.cos(angle) + anchor.y * Math.sin(angle)) / scale;
  const centerY =
    ADDRESS_POSITION.y -
    (anchor.y * Math.cos(angle) - anchor.x * Math.sin(angle)) / scale;
  const radius = Math.hypot(size.width, size.height) / 2 / scale;
  const gridTransform = [
    `translate(${size.width / 2 + anchor.x} ${size.height / 2 + anchor.y})`,
    `rotate(${GRID_ROTATION_DEGREES})`,
    `scale(${scale})`,
    `translate(${-ADDRESS_POSITION.x} ${-ADDRESS_POSITION.y})`,
  ].join(' ');

  return (
    <Svg
      width="100%"
      height="100%"
      style={[styles.city, {backgroundColor: palette.street}]}
      aria-hidden>
      <G transform={gridTransform}>
        {listTilePositions(centerY, radius, TILE_SIZE.height).flatMap(y =>
          listTilePositions(centerX, radius, TILE_SIZE.width).map(x => (
            <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
              <CityTileLayers palette={palette} isSatellite={isSatellite} />
            </G>
          )),
        )}
        {camera.zoom >= MIN_STREET_NAME_ZOOM && (
          <Text
            transform={`translate(${ADDRESS_POSITION.x + STREET_NAME_OFFSET_METERS} ${BLOCK_SIZE.height}) scale(${1 / scale})`}
            alignmentBaseline="central"
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.medium}
            fontSize={STREET_NAME_FONT_SIZE}
            fill={palette.label}>
            {anchorAddress.street}
          </Text>
        )}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({city: {pointerEvents: 'none'}});
