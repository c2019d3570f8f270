import { mapTowns, outlines } from '@private-driver/core/places/outline';
import { memo } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, mapColors, typeScale } from '../../styles/tokens';
import { classes } from '../../utils/classes';
import { frame } from './frame';
import { lineSquares, pinLabels, townLabels } from './labels';
import { isStop } from './pins';
import { linePath, pathOf, provinceOf } from './shapes';
import { STOP_SIZE, StopNumber } from './StopNumber';

// How much of a backdrop's width is left to the text over it.
const BACKDROP_TEXT = 0.5;
// Wide enough for the badge of a place that is stopped at several times.
const STOP_ROOM = 60;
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

function Road({ points, ferry }) {
  const d = linePath(points);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {!ferry && <Path d={d} stroke={colors.page} strokeWidth={5.5} opacity={0.7} />}
      <Path
        d={d}
        stroke={colors.accentBright}
        strokeWidth={ferry ? 2 : 2.5}
        strokeDasharray={ferry ? [4, 6] : undefined}
      />
    </G>
  );
}

function OutlineMap({ pins, line, width, height, inset, backdrop = false }) {
  const { project, bounds } = frame({
    pins,
    line,
    width,
    height,
    inset: backdrop ? { left: width * BACKDROP_TEXT } : inset,
  });
  const onMap = (place) => {
    const [x, y] = project([place.lng, place.lat]);
    return { ...place, x, y };
  };
  const points = pins.map(onMap);
  const stretches = line.map((stretch) => ({
    ...stretch,
    points: stretch.points.map(([lat, lng]) => project([lng, lat])),
  }));
  const lifted = pins.map(provinceOf);
  const showsCut = bounds.west < DRAWN.west || bounds.east > DRAWN.east;
  const room = {
    road: lineSquares(stretches.map((stretch) => stretch.points)),
    area: { width, top: pins.length ? inset.top : 0, bottom: height - (inset?.bottom ?? 0) },
  };
  const labels = pinLabels(points, room);
  const towns = backdrop
    ? []
    : townLabels(mapTowns().map(onMap), { pins: points, labels, ...room });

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
        {stretches.map((stretch, index) => (
          <Road key={index} {...stretch} />
        ))}
        {points
          .filter((pin) => !isStop(pin))
          .map(({ key, x, y, tone }) => (
            <Pin key={key} x={x} y={y} tone={tone} />
          ))}
      </Svg>
      {towns.map((town) => (
        <TownLabel key={town.name} {...town} />
      ))}
      {points
        .filter(({ number }) => number)
        .map(({ key, x, y, number, tone }) => (
          <View
            key={key}
            className="absolute items-center"
            style={{ left: x - STOP_ROOM / 2, top: y - STOP_SIZE / 2, width: STOP_ROOM }}
          >
            <StopNumber number={number} tone={tone} />
          </View>
        ))}
      {labels.map(({ key, ...label }) => (
        <PinLabel key={key} {...label} />
      ))}
    </>
  );
}

/** The bundled outline of Italy. Typing beside it must not redraw its thousands of points. */
export const TripMap = memo(
  OutlineMap,
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);
