/**
 * The passenger's `saved` and `recent` places as places of the directory, each with its street line
 * as `detail` and the `title` that it is known by, if it has one.
 */
export function ownPlaces({ findPlace }, savedPlaces = [], recentPlaces) {
  const own = (id, detail, title, icon) => {
    const place = findPlace(id);
    return place ? [{ ...place, detail, title, icon }] : [];
  };
  const saved = savedPlaces.flatMap(({ placeId, detail, name }) =>
    own(placeId, detail ?? '', name, 'bookmark'),
  );
  const recent = recentPlaces
    .filter(({ id, line }) => !saved.some((place) => place.id === id && place.detail === line))
    .flatMap(({ id, line }) => own(id, line, line, line ? 'time' : undefined));
  return { saved, recent };
}

/**
 * Those that `text` asks for by their own name or line. A town's name alone does not bring a hotel
 * in it to the top, where Enter would pick it.
 */
export function matchOwnPlaces({ searchOwnPlaces, placeName }, { saved, recent }, text) {
  const titled = [...saved, ...recent].filter(({ title }) => title);
  const byTown = searchOwnPlaces(titled, text, (place) => [placeName(place)]);
  const matches = searchOwnPlaces(titled, text, (place) => [
    place.title,
    place.detail,
    placeName(place),
  ]);
  return {
    first: matches.filter((place) => !byTown.includes(place)),
    inTown: matches.filter((place) => byTown.includes(place)),
  };
}
