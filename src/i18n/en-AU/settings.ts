export const settings = {
  yourTruck: 'Your truck',
  margins: 'Tight within {{height}} of height or {{width}} of width',
  units: 'Units',
  metric: 'Metric',
  data: 'Hazard and dock data',
  lastSync: 'Last synced {{date}}, {{time}}',
  neverSynced: 'Not synced yet',
  syncFailed: "Couldn't sync. Check your connection and try again.",
  syncNow: 'Sync now',
  analytics: 'Share map analytics',
  analyticsHelp: "Lets the map's maker collect usage data. Truck Nav collects none.",
  about: 'About',
  coverage: 'A hazard that is missing from the data is missing from the map and from routes.',
  dataTitle: 'Data',
  dataCredits:
    'Roads, limits and places © OpenStreetMap contributors, under the Open Database Licence. The outline of Australia is from Natural Earth. Each hazard and dock names its own source.',
  licencesTitle: 'Licences',
  licences:
    'Overpass font: SIL Open Font Licence 1.1. Material Design Icons: Apache 2.0. React Native, its libraries and the Valhalla routing engine: MIT. MapLibre GL: BSD. On phones the map is drawn by the Mapbox Maps SDK, under its terms of service.',
  crashed: 'Something went wrong',
  crashedHelp: 'Your truck, favourites and trip are safe.',
  backToMap: 'Back to the map',
  widget: {
    setUp: 'Set up truck profile',
    title: 'Within 50 km • {{height}}',
    updated: 'Updated {{time}}',
  },
} as const;
