jest.mock('react-native-config', () => ({
  API_URL: 'http://127.0.0.1:1',
  MAPBOX_TOKEN: 'test-token',
}));
