export interface Coordinates {
  lat: number;
  lng: number;
}

/** A centre and the degrees that the map spans around it, as react-native-maps names them. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const MINIMUM_SPAN_DEGREES = 0.005;
const REGION_MARGIN_FACTOR = 1.5;
const FRANCE_REGION: MapRegion = {
  latitude: 46.6,
  longitude: 2.4,
  latitudeDelta: 10,
  longitudeDelta: 14,
};

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns a region that holds every point with a margin, or France when there is no point. */
export function getBoundingRegion(points: readonly Coordinates[]): MapRegion {
  if (points.length === 0) {
    return FRANCE_REGION;
  }
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * REGION_MARGIN_FACTOR, MINIMUM_SPAN_DEGREES),
    longitudeDelta: Math.max((east - west) * REGION_MARGIN_FACTOR, MINIMUM_SPAN_DEGREES),
  };
}

interface ShopLocation extends Coordinates {
  pickupLat: number | null;
  pickupLng: number | null;
}

/** Where drivers stop: the pin that the shop has placed, or else its door. */
export function getStoppingPoint(shop: ShopLocation): Coordinates {
  return { lat: shop.pickupLat ?? shop.lat, lng: shop.pickupLng ?? shop.lng };
}
