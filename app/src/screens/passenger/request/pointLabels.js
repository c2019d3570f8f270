import { t } from '@lingui/core/macro';

/** How the point in a slot is named and drawn. A slot that the trip lacks is its next stop. */
export function pointLabels(trip, slot) {
  if (slot === 'from') {
    return {
      name: t`Departure`,
      prompt: t`Where from?`,
      search: t`Search for the departure`,
      line: t`Departure street or hotel`,
      save: t`Save the departure`,
      icon: 'radio-button-on',
      tone: 'accent',
    };
  }
  if (slot === 'to') {
    return {
      name: t`Arrival`,
      prompt: t`Where to?`,
      search: t`Search for the arrival`,
      line: t`Arrival street or hotel`,
      save: t`Save the arrival`,
      icon: 'location',
      tone: 'info',
    };
  }
  if (slot === 'finish') {
    return {
      name: t`Ends at`,
      prompt: t`Where does it end?`,
      search: t`Search for the end`,
      line: t`End street or hotel`,
      save: t`Save the end`,
      icon: 'flag',
      tone: 'info',
    };
  }
  const number = trip.stops.findIndex((stop) => stop.slot === slot) + 1 || trip.stops.length + 1;
  return {
    name: t`Stop ${number}`,
    prompt: t`Where do you stop?`,
    search: t`Search for the stop`,
    line: t`Stop ${number} street or hotel`,
    save: t`Save stop ${number}`,
    icon: 'ellipse-outline',
    tone: 'muted',
  };
}

export const KIND_ICONS = {
  municipality: 'business',
  locality: 'location',
  foreign: 'globe',
  airport: 'airplane',
  station: 'train',
  port: 'boat',
};

/** What the line under a place of this kind usually holds. */
export const lineHint = (kind) =>
  ({
    airport: t`Terminal or meeting point`,
    station: t`Exit or meeting point`,
    port: t`Pier or ship`,
  })[kind] ?? t`Address or hotel`;
