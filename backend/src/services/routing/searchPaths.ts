import { MAX_CLOSURES } from '../../engine/config';
import type { Engine, Path, PathRequest } from '../../engine/Engine';
import {
  compareOffences,
  offendingIds,
  type JudgedPath,
  type Objection,
  type Offence,
} from './judgePath';

const MAX_ENGINE_CALLS = 120;
const SEARCH_BUDGET_MS = 4000;
const WORST_FIRST: Objection[] = ['blocked', 'through_local', 'avoided', 'suspect', 'u_turn'];
/** A loop is worth this much extra driving to a truck that would otherwise have to turn round. */
const U_TURN_COST_S = 900;

const costS = (found: Found): number =>
  found.route.path.durationS + U_TURN_COST_S * offendingIds(found, 'u_turn').length;

export interface Found extends JudgedPath {
  /** What was asked of the engine, so that alternatives can be asked for in the same way. */
  asked: PathRequest;
}

export function better(a: Found | undefined, b: Found | undefined): Found | undefined {
  if (!a || !b) return a ?? b;
  return (compareOffences(a, b) || costS(a) - costS(b)) <= 0 ? a : b;
}

/**
 * Plans, closes whatever the path should not pass, and plans again. What cannot be closed without
 * losing every path is accepted. Gives the best path seen, or undefined if there was none.
 */
export async function searchPaths(
  engine: Engine,
  base: PathRequest,
  judge: (path: Path) => JudgedPath,
): Promise<Found | undefined> {
  const deadlineMs = Date.now() + SEARCH_BUDGET_MS;
  let calls = 0;
  let best: Found | undefined;
  const attempt = async (closed: Offence[]): Promise<Found | undefined> => {
    if (
      calls++ >= MAX_ENGINE_CALLS ||
      closed.length > MAX_CLOSURES ||
      (best && Date.now() > deadlineMs)
    )
      return undefined;
    const asked = { ...base, closures: closed.map(({ closure }) => closure) };
    const [path] = await engine.paths(asked);
    const found = path && { ...judge(path), asked };
    best = better(best, found);
    return found;
  };

  const tried = new Set<string>();
  let closed: Offence[] = [];
  for (let current = await attempt(closed); current;) {
    const fresh = current.offences
      .filter(({ key }) => !tried.has(key))
      .sort((a, b) => WORST_FIRST.indexOf(a.objection) - WORST_FIRST.indexOf(b.objection));
    if (fresh.length === 0) break;
    const all: Found | undefined = await attempt([...closed, ...fresh]);
    const taken = all ? fresh : fresh.slice(0, 1);
    for (const { key } of taken) tried.add(key);
    const next: Found | undefined =
      all ?? (fresh.length > 1 ? await attempt([...closed, ...taken]) : undefined);
    if (next) {
      closed = [...closed, ...taken];
      current = next;
    }
  }
  return best;
}
