// Written by tools/places. Data: Trainline, under the Open Database License 1.0.
export const STATION_POSITIONS = {
"station-milano-centrale": [45487,9205],
"station-roma-termini": [41901,12502]
};
