import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors, mapColors } from '../../styles/tokens';
import { frame } from './frame';
import { StopNumber } from './StopNumber';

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
export function TripMap({ pins, line, width, height, inset }) {
  const { west, east, south, north } = frame({ pins, line, width, height, inset }).bounds;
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
      {line.map(({ points, ferry }, index) => (
        <Polyline
          key={`${index}-${ferry}`}
          coordinates={points.map(([lat, lng]) => coordinate({ lat, lng }))}
          strokeColor={colors.accentBright}
          strokeWidth={ferry ? 2 : 3}
          lineDashPattern={ferry ? [8, 8] : undefined}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.key}
          coordinate={coordinate(pin)}
          title={pin.name}
          pinColor={colors[pin.tone]}
          anchor={pin.number ? { x: 0.5, y: 0.5 } : undefined}
        >
          {pin.number ? <StopNumber number={pin.number} tone={pin.tone} /> : null}
        </Marker>
      ))}
    </MapView>
  );
}
