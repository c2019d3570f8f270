/** The open data behind the place directory and the outline map. */
export const DATA_CREDITS = [
  {
    name: 'ISTAT',
    gives: 'Names, codes and population of regions, provinces and municipalities',
    licence: 'CC BY 3.0 IT',
    url: 'https://www.istat.it',
  },
  {
    name: 'GeoNames',
    gives: 'Positions of towns, and localities',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    name: 'OurAirports',
    gives: 'Positions of airports',
    licence: 'Public domain',
    url: 'https://ourairports.com',
  },
  {
    name: 'Trainline',
    gives: 'Positions of railway stations',
    licence: 'ODbL 1.0',
    url: 'https://github.com/trainline-eu/stations',
  },
  {
    name: 'Natural Earth',
    gives: 'Outlines of provinces and neighbouring countries',
    licence: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'OpenStreetMap contributors',
    gives: 'Outlines of lakes',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
];
