import { mapTowns, outlines } from '@private-driver/core/places/outline';
import { memo } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { colors, mapColors, typeScale } from '../../styles/tokens';
import { classes } from '../../utils/classes';
import { frame } from './frame';
import { pinLabels, townLabels } from './labels';
import { pathOf, provinceOf } from './shapes';

// How much of a backdrop's width is left to the text over it.
const BACKDROP_TEXT = 0.5;
// The neighbours are cut off at these longitudes.
const DRAWN = { west: -2, east: 32 };

/** A map's lettering keeps its size whatever the device's text size, as its shapes do. */
function Lettering({ size, color, weight, children }) {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={{ flexShrink: 1, fontSize: size, fontWeight: weight, color }}
    >
      {children}
    </Text>
  );
}

function TownLabel({ name, box, flipped }) {
  return (
    <View
      className={classes('absolute items-center gap-1', flipped ? 'flex-row-reverse' : 'flex-row')}
      style={box}
    >
      <View className="h-1 w-1 rounded-full bg-muted" />
      <Lettering size={typeScale.tag.size} color={mapColors.town} weight="400">
        {name}
      </Lettering>
    </View>
  );
}

function PinLabel({ name, tone, box }) {
  return (
    <View className="absolute items-center" style={box}>
      <View
        className="h-full max-w-full flex-row items-center rounded-pill px-2.5"
        style={{ backgroundColor: colors[tone] }}
      >
        <Lettering size={typeScale.small.size} color={colors.onAccent} weight="700">
          {name}
        </Lettering>
      </View>
    </View>
  );
}

function Pin({ x, y, tone }) {
  return (
    <G>
      <Circle cx={x} cy={y} r={13} fill={colors[tone]} opacity={0.22} />
      <Circle cx={x} cy={y} r={6} fill={colors[tone]} stroke={colors.page} strokeWidth={2} />
    </G>
  );
}

function Land({ project, size, lifted, alone, backdrop }) {
  const { provinces, neighbours, lakes } = outlines();
  const path = (shapes) => pathOf(shapes, project, size);
  const italy = path(provinces);
  return (
    <G strokeLinejoin="round" fillRule="evenodd">
      <Path d={italy} fill="none" stroke={mapColors.shallows} strokeWidth={10} />
      {!alone && <Path d={path(neighbours)} fill={mapColors.abroad} stroke={mapColors.land} />}
      <Path d={italy} fill={mapColors.land} stroke={mapColors.border} strokeWidth={0.7} />
      <Path
        d={backdrop ? italy : path(provinces.filter(({ code }) => lifted.includes(code)))}
        fill={mapColors.lifted}
        stroke={mapColors.liftedBorder}
        strokeWidth={0.7}
      />
      <Path d={path(lakes)} fill={mapColors.shallows} />
    </G>
  );
}

function OutlineMap({ pins, width, height, inset, backdrop = false }) {
  const { project, bounds } = frame({
    pins,
    width,
    height,
    inset: backdrop ? { left: width * BACKDROP_TEXT } : inset,
  });
  const onMap = (place) => {
    const [x, y] = project([place.lng, place.lat]);
    return { ...place, x, y };
  };
  const points = pins.map(onMap);
  const [from, to] = points;
  const lifted = pins.map(provinceOf);
  const showsCut = bounds.west < DRAWN.west || bounds.east > DRAWN.east;
  const labels = pinLabels(points, width);
  const towns = backdrop
    ? []
    : townLabels(mapTowns().map(onMap), {
        pins: points,
        labels,
        area: { width, top: from ? inset.top : 0, bottom: height - inset.bottom },
      });

  return (
    <>
      <Svg width={width} height={height}>
        <Land
          project={project}
          size={{ width, height }}
          lifted={lifted}
          alone={backdrop || (showsCut && lifted.every(Boolean))}
          backdrop={backdrop}
        />
        {to && (
          <Line
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={colors.accentBright}
            strokeWidth={2}
            strokeDasharray="5 6"
            strokeLinecap="round"
          />
        )}
        {points.map(({ x, y, tone }) => (
          <Pin key={tone} x={x} y={y} tone={tone} />
        ))}
      </Svg>
      {towns.map((town) => (
        <TownLabel key={town.name} {...town} />
      ))}
      {labels.map((label) => (
        <PinLabel key={label.tone} {...label} />
      ))}
    </>
  );
}

/** The bundled outline of Italy. Typing beside it must not redraw its thousands of points. */
export const TripMap = memo(
  OutlineMap,
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);
