import { distanceM, type Route, type RouteCheck } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { formatDistance, formatDuration, nameWithLimit } from '../../../shared/format';
import { useTruck } from '../../../store/profileStore';
import { useTripStore } from '../../../store/tripStore';
import { misfits, openingLabel, useDock } from '../../docks';
import { useArrivalMs } from '../hooks/useArrival';

const END_GAP_M = 50;

export function BlockedWarning({ check: { toConfirm } }: { check: RouteCheck }) {
  const { t } = useTranslation();
  if (toConfirm.length === 0) return null;
  const isBlocked = toConfirm.some(({ classification }) => classification.status === 'blocked');
  const detail = toConfirm.map(({ hazard }) => nameWithLimit(hazard)).join('; ');
  return (
    <Notice
      solid
      tone={isBlocked ? 'blocked' : 'tight'}
      text={t(isBlocked ? 'routing.blocked' : 'routing.suspect')}
      detail={detail}
    />
  );
}

/** Why this way, and what to expect at the far end. */
export function RouteNotes({ route }: { route: Route }) {
  const { t } = useTranslation();
  const truck = useTruck();
  const { routeTo, avoided: chosenToAvoid } = useTripStore();
  const { dock } = useDock(routeTo?.dockId);
  const arrivalMs = useArrivalMs(route);
  const opening = dock && openingLabel(dock, arrivalMs);
  const [first, ...others] = route.avoided?.hazards ?? [];
  const gaps = {
    startsAway: distanceM(route.polyline[0], route.origin),
    endsShort: distanceM(route.polyline[route.polyline.length - 1], route.destination),
  };
  const warnings = [
    ...chosenToAvoid
      .filter(({ id }) => route.hazardIdsOnRoute.includes(id))
      .map(({ name }) => t('routing.couldNotAvoid', { name })),
    ...(['startsAway', 'endsShort'] as const)
      .filter(end => gaps[end] > END_GAP_M)
      .map(end => t(`routing.${end}`, { distance: formatDistance(gaps[end]) })),
    ...(opening?.isClosed ? [t('routing.dockClosed', { opens: opening.text })] : []),
  ];
  return (
    <>
      {dock &&
        misfits(dock, truck).map(fault => (
          <Notice key={fault} tone="blocked" text={t('routing.dockMisfit', { fault })} />
        ))}
      {first && (
        <Notice
          icon="shield-check"
          text={t(others.length > 0 ? 'routing.avoidsMore' : 'routing.avoids', {
            hazard: nameWithLimit(first),
            more: others.length,
            time: formatDuration(route.avoided?.extraDurationS ?? 0),
          })}
        />
      )}
      {warnings.map(text => (
        <Notice key={text} tone="tight" text={text} />
      ))}
    </>
  );
}
