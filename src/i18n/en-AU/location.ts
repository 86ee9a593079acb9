export const location = {
  title: 'Show hazards around you',
  why: 'Truck Nav uses your location to count the hazards near you, sort docks by distance and guide you turn by turn.',
  privacy:
    'It is sent only to plan a route or search for an address, and the server keeps no record of it.',
  allow: 'Allow location',
  notNow: 'Not now',
  off: 'Location off',
  openSettings: 'Open settings to turn it on',
  turnOn: 'Turn on location',
  inBrowser: "Allow location in this site's settings, beside the address bar",
} as const;
