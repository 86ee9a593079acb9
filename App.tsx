import { useEffect, useState } from 'react';
import { Navigator } from './src/app/Navigator';
import { Providers } from './src/app/Providers';
import { startServices } from './src/app/services';
import { ResumePrompt, RoadWarning } from './src/features/guidance';
import { HazardSheet } from './src/features/hazards';
import { LocationPrompt } from './src/features/truck';
import { whenStoresLoaded } from './src/store/persistence';

export default function App() {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void whenStoresLoaded().then(() => setLoaded(true)), []);
  useEffect(() => (loaded ? startServices() : undefined), [loaded]);
  if (!loaded) return null;
  return (
    <Providers>
      <Navigator />
      <RoadWarning />
      <HazardSheet />
      <LocationPrompt />
      <ResumePrompt />
    </Providers>
  );
}
