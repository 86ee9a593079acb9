export const sync = {
  downloading: 'Downloading hazard data…',
  notDownloaded: 'Hazard data not yet downloaded – connect to sync',
  offline: 'Offline – data from {{date}}',
  rejected_one: '{{count}} record could not be read – update the app',
  rejected_other: '{{count}} records could not be read – update the app',
  unsaved: 'Your changes could not be saved on this phone. Free some space, then make them again.',
} as const;
