import { distanceM, placeAlong } from '../geometry';
import type { Fix } from '../model';
import type { MeasuredRoute } from '../routing';
import { ALERTS, isUnmeasuredWire, type Cue } from './cues';
import { TRACKING, track, type Progress } from './progress';

/** Turn prompts come this long before the turn, and never closer than this. */
const PROMPTS = [
  { stage: 2, seconds: 8, leastM: 50 },
  { stage: 1, seconds: 30, leastM: 250 },
];
const CHAIN_WITHIN = { seconds: 12, leastM: 80 };
const ARRIVAL = { withinM: 30, passedM: 250 };

export interface Plan {
  route: MeasuredRoute;
  cues: Cue[];
}

export interface Guidance {
  progress: Progress;
  phase: 'on_route' | 'off_route' | 'arrived' | 'passed';
  weakGps: boolean;
  /** Counts the prompts given: three to each instruction. */
  prompted: number;
  /** How many of the plan's cues have fallen due. */
  cuesDue: number;
  /** Cues that were announced and are still ahead. */
  announced: readonly Cue[];
  wiresSpokenAtMs?: number;
}

export type GuidanceEvent =
  | { kind: 'turn'; step: number; isNow: boolean; withNext: boolean }
  | { kind: 'hazard'; cue: Cue }
  | { kind: 'off_route' | 'rejoined' | 'arrived' | 'passed' };

export interface Outcome {
  state: Guidance;
  events: GuidanceEvent[];
}

/** `slackM` is how far along the truck may already be, as when a trip is resumed. */
export function startGuiding(alongM = 0, slackM = 0): Guidance {
  return {
    progress: { alongM, slackM },
    phase: 'on_route',
    weakGps: false,
    prompted: 0,
    cuesDue: 0,
    announced: [],
  };
}

/** Takes up new cues for the same route, repeating none. */
export function withNewCues(state: Guidance): Guidance {
  return { ...state, cuesDue: 0 };
}

/** Starts on a new route. A hazard that was just announced and is still close is not announced again. */
export function withNewRoute(state: Guidance, { cues }: Plan): Guidance {
  const announced = cues.filter(
    cue => cue.fromM <= 0 && state.announced.some(({ key }) => key === cue.key),
  );
  const { fix } = state.progress;
  // The truck drove on while the route was being fetched.
  return {
    ...startGuiding(),
    progress: { alongM: 0, slackM: 500, fix, doubted: true },
    announced,
    wiresSpokenAtMs: state.wiresSpokenAtMs,
  };
}

/** The instruction whose manoeuvre comes next. */
export function nextStep({ stepM, path }: MeasuredRoute, alongM: number): number {
  return Math.min(path.instructions.length - 1, placeAlong(stepM, alongM).index + 1);
}

function announceHazards({ cues }: Plan, { state, events }: Outcome, nowMs: number): void {
  const { alongM } = state.progress;
  const due = new Map<string, Cue>();
  for (; state.cuesDue < cues.length && cues[state.cuesDue].fromM <= alongM; state.cuesDue++) {
    const cue = cues[state.cuesDue];
    if (cue.untilM < alongM || state.announced.some(({ key }) => key === cue.key)) continue;
    state.announced = [
      ...state.announced.filter(({ untilM }) => untilM >= alongM - TRACKING.offRouteM),
      cue,
    ];
    // Stages of one hazard that fall due together are said once.
    if (due.get(cue.judged.hazard.id)?.stage !== 'turn_off') due.set(cue.judged.hazard.id, cue);
  }
  for (const cue of due.values()) {
    if (isUnmeasuredWire(cue.judged)) {
      if (nowMs - (state.wiresSpokenAtMs ?? -Infinity) < ALERTS.unmeasuredWiresGapMs) continue;
      state.wiresSpokenAtMs = nowMs;
    }
    events.push({ kind: 'hazard', cue });
  }
}

function promptTurn({ route }: Plan, { state, events }: Outcome): void {
  const { alongM, fix } = state.progress;
  const step = nextStep(route, alongM);
  const within = (gapM: number, { seconds, leastM }: typeof CHAIN_WITHIN) =>
    gapM <= Math.max(leastM, seconds * (fix?.speedMps ?? 0));
  // A truck setting out is told its first turn however far off that is.
  const stage =
    PROMPTS.find(prompt => within(route.stepM[step] - alongM, prompt))?.stage ??
    (state.prompted === 0 ? 0 : undefined);
  if (stage === undefined || step * 3 + stage <= state.prompted) return;
  state.prompted = step * 3 + stage;
  const { instructions } = route.path;
  const isNow = stage === 2;
  const { maneuver, distanceM: toFollowingM } = instructions[step];
  if (maneuver === 'roundabout_exit' || (maneuver === 'arrive' && isNow)) return;
  const following = instructions[step + 1]?.maneuver;
  const withNext =
    isNow &&
    following !== undefined &&
    following !== 'roundabout_exit' &&
    within(toFollowingM, CHAIN_WITHIN);
  events.push({ kind: 'turn', step, isNow, withNext });
}

function enter({ state, events }: Outcome, phase: Guidance['phase']): void {
  state.phase = phase;
  events.push({ kind: phase === 'on_route' ? 'rejoined' : phase });
}

function checkOffRoute({ route }: Plan, outcome: Outcome, nowMs: number): void {
  const { phase, progress, weakGps } = outcome.state;
  const onFerry =
    route.path.instructions[nextStep(route, progress.alongM + TRACKING.offRouteM) - 1]?.maneuver ===
    'ferry';
  if (phase !== 'on_route' || weakGps || onFerry || progress.strayedAtMs === undefined) return;
  if (nowMs - progress.strayedAtMs >= TRACKING.offRouteMs) enter(outcome, 'off_route');
}

/** One step of guidance: a state and a fix give the next state, and what the driver must be told. */
export function guide(plan: Plan, before: Guidance, fix: Fix): Outcome {
  const outcome: Outcome = { state: { ...before }, events: [] };
  const { state } = outcome;
  if (fix.atMs <= (before.progress.fix?.atMs ?? -Infinity)) return outcome;
  state.weakGps = fix.accuracyM > TRACKING.worstAccuracyM;
  if (state.weakGps) {
    // Time spent with poor fixes must not count towards being off route.
    if (state.phase === 'on_route') state.progress = { ...state.progress, strayedAtMs: undefined };
    return outcome;
  }

  const { route } = plan;
  state.progress = track(route, before.progress, fix);
  const { alongM, strayedAtMs, doubted } = state.progress;
  if (state.phase === 'arrived' && distanceM(fix, route.pointAt(route.lengthM)) > ARRIVAL.passedM)
    enter(outcome, 'passed');
  if (state.phase === 'arrived' || state.phase === 'passed') return outcome;

  checkOffRoute(plan, outcome, fix.atMs);
  if (strayedAtMs !== undefined && !doubted) return outcome;
  if (state.phase === 'off_route') enter(outcome, 'on_route');
  announceHazards(plan, outcome, fix.atMs);
  if (route.lengthM - alongM <= ARRIVAL.withinM) enter(outcome, 'arrived');
  else promptTurn(plan, outcome);
  return outcome;
}

/** What time alone changes, for when no fix comes. */
export function wait(plan: Plan, before: Guidance, nowMs: number): Outcome {
  const outcome: Outcome = { state: { ...before }, events: [] };
  const { fix, doubted } = before.progress;
  // One stray fix and then silence is a tunnel's mouth, not a wrong turn.
  if (!doubted)
    checkOffRoute(plan, outcome, Math.min(nowMs, (fix?.atMs ?? 0) + TRACKING.silenceMs / 2));
  if (!fix || nowMs - fix.atMs > TRACKING.silenceMs) outcome.state.weakGps = true;
  return outcome;
}
