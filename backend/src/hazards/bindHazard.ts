import {
  NEAR_ROUTE_M,
  boundsAround,
  foldWords,
  isOverhead,
  projectOnLine,
  type Hazard,
  type LatLng,
} from '@truck-nav/core';
import type { Road, Roads } from '../db/Roads';
import type { Draft } from '../db/SyncTable';
import { crossingShare, samePoint } from '../geo/rings';
import { spellOut } from '../services/geocode/abbreviations';
import { onLines } from './placement';

const SAME_PLACE_M = 1;

interface Candidate {
  road: Road;
  segment: LatLng[];
  offM: number;
  /** The end of the road, when that is its nearest point. */
  end?: LatLng;
}

function candidatesNear(point: LatLng, roads: Roads): Candidate[] {
  return roads.within(boundsAround(point, NEAR_ROUTE_M)).flatMap(road => {
    const { points } = road;
    const { index, share, offM } = projectOnLine(point, points);
    if (offM > NEAR_ROUTE_M) return [];
    const at = index + share;
    // At a bend the spot belongs to the segments on both sides.
    const segment = points.slice(
      share === 0 ? Math.max(0, index - 1) : index,
      index + (share === 1 ? 3 : 2),
    );
    return {
      road,
      segment,
      offM,
      end: at === 0 || at === points.length - 1 ? points[at] : undefined,
    };
  });
}

const holds = (road: Road, point: LatLng): boolean =>
  road.points.some(other => samePoint(other, point));

function passesOver(upper: Road, lower: Road): boolean {
  if (upper.level <= lower.level) return false;
  // A deep tunnel says nothing about what stands over the street above it.
  if (!upper.bridge && lower.level < -1) return false;
  if (lower.points.some(point => holds(upper, point))) return false;
  return upper.points
    .slice(1)
    .some((b, i) =>
      lower.points
        .slice(1)
        .some((d, j) => crossingShare(upper.points[i], b, lower.points[j], d) !== undefined),
    );
}

function below(candidates: Candidate[]): Candidate[] {
  return candidates.filter(({ road }) => !candidates.some(other => passesOver(road, other.road)));
}

const plainName = (name = ''): string => foldWords(name).map(spellOut).join(' ');

/** Ties a file's point hazard to every road that it may limit. With none near, it is left unbound. */
export function bindHazard(hazard: Draft<Hazard>, roads?: Roads): Draft<Hazard> {
  const unbound = {
    ...hazard,
    line: undefined,
    reachM: undefined,
    atPoint: undefined,
    minor: undefined,
  };
  const near = roads ? candidatesNear(hazard, roads) : [];
  // A road that only leads to a nearer one does not itself pass the hazard.
  const passing = near.filter(
    ({ end, offM }) =>
      !end || !near.some(other => other.offM < offM - SAME_PLACE_M && holds(other.road, end)),
  );
  const possible = isOverhead(hazard) ? below(passing) : passing;
  const named = possible.filter(
    ({ road }) => road.name && plainName(road.name) === plainName(hazard.road),
  );
  // Files often name the road above a bridge, so for those a name never rules another road out.
  const bound = named.length > 0 && !isOverhead(hazard) ? named : possible;
  if (bound.length === 0) return unbound;
  return {
    ...unbound,
    ...onLines(
      hazard,
      bound.map(({ segment }) => segment),
    ),
    atPoint: true,
    minor: bound.every(({ road }) => road.minor) || undefined,
  };
}
