import { MS_PER_MINUTE, blockedAhead, classify, type Fix } from '@truck-nav/core';
import { AppState } from 'react-native';
import { thisMinute } from '../../../shared/hooks/useMinute';
import { useGuidanceStore } from '../../../store/guidanceStore';
import { useHazardStore } from '../../../store/hazardStore';
import { useLocationStore } from '../../../store/locationStore';
import { useProfileStore } from '../../../store/profileStore';
import { isUnderWay, useTripStore } from '../../../store/tripStore';
import { hazardPhrase } from './phrases';
import { Session } from './Session';
import { say } from './voice';

const REPEAT_AFTER_MS = 10 * MS_PER_MINUTE;

let session: Session | undefined;

export const askForRoute = (): void => session?.askForRoute();

/** Runs a session for as long as a trip is under way, whichever screen is open. */
export function startGuidance(): () => void {
  const end = () => {
    const ending = session;
    session = undefined;
    ending?.stop();
  };
  const unsubscribe = useTripStore.subscribe((trip, before) => {
    if (!isUnderWay(trip)) end();
    else if (!isUnderWay(before) && trip.route) session = new Session(trip.route);
  });
  return () => {
    unsubscribe();
    end();
  };
}

/** Warns of a blocked hazard ahead when there is no route, or the truck has left it. */
export function startRoadWatch(): () => void {
  const spokenAtMs = new Map<string, number>();
  function watch(fix?: Fix): void {
    const { profile } = useProfileStore.getState();
    const { live, warning: shown } = useGuidanceStore.getState();
    const isWatching = live ? live.state.phase !== 'on_route' : AppState.currentState === 'active';
    const minuteMs = thisMinute();
    const warning =
      fix && profile && isWatching
        ? blockedAhead(fix, useHazardStore.getState().index, profile, minuteMs)
        : undefined;
    if (warning || shown) useGuidanceStore.setState({ warning });
    if (
      !warning ||
      !profile ||
      Date.now() - (spokenAtMs.get(warning.hazard.id) ?? 0) < REPEAT_AFTER_MS
    )
      return;
    spokenAtMs.set(warning.hazard.id, Date.now());
    say({
      kind: 'blocked',
      words: () =>
        hazardPhrase(warning.hazard, classify(warning.hazard, profile, minuteMs), warning.aheadM),
    });
  }
  return useLocationStore.subscribe(({ fix }, before) => fix !== before.fix && watch(fix));
}
