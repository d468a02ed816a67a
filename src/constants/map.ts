export const mapColors = {
  land: '#1B202D',
  street: '#272D3D',
  avenue: '#323A50',
  park: '#172B2B',
  water: '#12233F',
  label: '#A3A8BA',
  pin: '#F4C300',
  pinHalo: 'rgba(244, 195, 0, 0.2)',
  pinFace: '#0F131C',
  mutedPin: '#6F7589',
  user: '#0066FF',
  userRing: '#FFFFFF',
  userHalo: 'rgba(0, 102, 255, 0.25)',
} as const;

export const mapPinSizes = {
  target: 56,
  halo: 44,
  dot: 24,
  disc: 40,
  image: 26,
  user: 18,
} as const;

/** Google Maps styling for Android. Apple Maps has a dark appearance of its own. */
export const googleMapStyle = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.avenue }] },
  { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: mapColors.street }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
