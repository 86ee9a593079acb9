import { startGuidance, startRoadWatch } from '../features/guidance';
import { startSync } from '../features/sync';
import { startWidget } from '../features/widget';
import { setMapTelemetry } from '../shared/map';
import { startLocation } from '../store/locationStore';
import { useSettingsStore } from '../store/settingsStore';

function startTelemetrySwitch(): () => void {
  setMapTelemetry(useSettingsStore.getState().analytics);
  return useSettingsStore.subscribe(
    (now, before) => now.analytics !== before.analytics && setMapTelemetry(now.analytics),
  );
}

/** Starts what runs for the app's whole life, whichever screen is open. */
export function startServices(): () => void {
  const stops = [
    startTelemetrySwitch,
    startLocation,
    startSync,
    startWidget,
    startGuidance,
    startRoadWatch,
  ].map(start => start());
  return () => stops.forEach(stop => stop());
}
