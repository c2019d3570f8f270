import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors, mapColors } from '../../styles/tokens';
import { frame } from './frame';

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const DARK_STYLE = [
  paint('all', 'geometry', mapColors.land),
  paint('all', 'labels.text.fill', mapColors.town),
  paint('all', 'labels.text.stroke', mapColors.sea),
  paint('road', 'geometry', mapColors.border),
  paint('water', 'geometry', mapColors.sea),
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
];

const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google's map, framed like the outline. It is a picture: it takes no gestures. */
export function TripMap({ pins, width, height, inset }) {
  const { west, east, south, north } = frame({ pins, width, height, inset }).bounds;
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={{ width, height: height - inset.bottom }}
      customMapStyle={DARK_STYLE}
      toolbarEnabled={false}
      region={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
    >
      {pins.length === 2 && (
        <Polyline
          coordinates={pins.map(coordinate)}
          strokeColor={colors.accentBright}
          strokeWidth={2}
          lineDashPattern={[8, 8]}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.tone}
          coordinate={coordinate(pin)}
          title={pin.name}
          pinColor={colors[pin.tone]}
        />
      ))}
    </MapView>
  );
}
