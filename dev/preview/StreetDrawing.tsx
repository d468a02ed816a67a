import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { mapColors } from '@/constants/map';

import type { Size } from './projection';

const EXTENT = 800;
const STREET_OFFSETS = [
  -700, -610, -505, -420, -330, -235, -150, -62, 48, 128, 222, 305, 410, 490, 590, 690,
];

const STREETS_PATH = STREET_OFFSETS.map(
  (offset, index) =>
    `M${-EXTENT} ${offset + 95} L${EXTENT} ${offset - 95 + (index % 3) * 22} ` +
    `M${offset * 1.2 + 150} ${-EXTENT} L${offset * 1.2 - 150 + (index % 2) * 70} ${EXTENT}`,
).join(' ');

const AVENUES_PATH =
  'M-800 112 L800 -92 M95 -800 L-205 800 M-75 -800 L215 800 M-800 -520 L800 -140 M-800 520 L800 330';
const PARKS_PATH =
  'M95 -205 L205 -215 L196 -152 L82 -140 Z M-255 85 L-112 70 L-122 140 L-266 158 Z';
const RIVER_PATH = 'M-800 90 C-420 130 -240 215 -40 275 S420 470 800 500';

/** An invented town behind the pins, since the preview loads no map tiles. */
export function StreetDrawing({ width, height }: Size): ReactElement {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <G transform={`translate(${width / 2} ${height / 2})`} fill="none">
        <Path d={PARKS_PATH} fill={mapColors.park} />
        <Path d={STREETS_PATH} stroke={mapColors.street} strokeWidth={4} />
        <Path d={RIVER_PATH} stroke={mapColors.water} strokeWidth={36} />
        <Path d={AVENUES_PATH} stroke={mapColors.avenue} strokeWidth={9} />
      </G>
    </Svg>
  );
}
