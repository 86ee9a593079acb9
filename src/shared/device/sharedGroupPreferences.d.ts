declare module 'react-native-shared-group-preferences' {
  const SharedGroupPreferences: {
    setItem(key: string, value: object, appGroup: string): Promise<void>;
  };
  export default SharedGroupPreferences;
}
