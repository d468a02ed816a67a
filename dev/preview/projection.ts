import { convertToRadians, type Coordinates, type MapRegion } from '@/lib/geo';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

interface Projection {
  project(coordinates: Coordinates): Point;
  unproject(point: Point): Coordinates;
}

/** An equirectangular projection that fits `region` in `size`, which is exact enough for a town. */
export function createProjection(region: MapRegion, size: Size): Projection {
  const longitudeScale = Math.cos(convertToRadians(region.latitude));
  const pixelsPerLatitude = Math.min(
    size.height / region.latitudeDelta,
    size.width / (region.longitudeDelta * longitudeScale),
  );
  const pixelsPerLongitude = pixelsPerLatitude * longitudeScale;

  return {
    project: ({ lat, lng }) => ({
      x: size.width / 2 + (lng - region.longitude) * pixelsPerLongitude,
      y: size.height / 2 - (lat - region.latitude) * pixelsPerLatitude,
    }),
    unproject: ({ x, y }) => ({
      lat: region.latitude - (y - size.height / 2) / pixelsPerLatitude,
      lng: region.longitude + (x - size.width / 2) / pixelsPerLongitude,
    }),
  };
}
