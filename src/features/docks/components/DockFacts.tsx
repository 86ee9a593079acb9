import { classify, dockFit, localMoment, timezoneOf, type Dock } from '@truck-nav/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text, WeeklyHours } from '../../../shared/components';
import { formatDistance, formatMetres } from '../../../shared/format';
import { useMinute } from '../../../shared/hooks/useMinute';
import { useHazardStore } from '../../../store/hazardStore';
import { useTruck } from '../../../store/profileStore';
import { HazardRow, useNearbyHazards } from '../../hazards';

const CLOSE_BY_M = 1000;
const MOST_HAZARDS = 5;

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function DockHours({ dock }: { dock: Dock }) {
  const { t } = useTranslation();
  const zone = timezoneOf(dock);
  const time = localMoment(zone, useMinute()).format('ddd h:mm a z');
  return (
    <Section title={t('docks.hours')}>
      {dock.hours.length > 0 ? (
        <WeeklyHours hours={dock.hours} zone={zone} none={t('docks.opening.closed')} />
      ) : (
        <Text muted>{t('docks.opening.unknown')}</Text>
      )}
      <Text variant="caption" muted>
        {t('docks.localTime', { time })}
      </Text>
    </Section>
  );
}

export function DockLimits({ dock }: { dock: Dock }) {
  const { t } = useTranslation();
  const truck = useTruck();
  const { tooHigh, tooLong } = dockFit(dock, truck);
  const limits = [
    { name: 'maxHeight', limitM: dock.maxHeightM, sizeM: truck.heightM, isOver: tooHigh },
    { name: 'maxLength', limitM: dock.maxLengthM, sizeM: truck.lengthM, isOver: tooLong },
  ] as const;
  return (
    <Section title={t('docks.limits')}>
      {limits.every(({ limitM }) => !limitM) && <Text muted>{t('docks.noLimits')}</Text>}
      {limits.map(
        ({ name, limitM, sizeM, isOver }) =>
          limitM && (
            <Notice
              key={name}
              tone={!sizeM ? 'unknown' : isOver ? 'blocked' : 'clear'}
              text={t(`docks.${name}`, { limit: formatMetres(limitM) })}
              detail={
                sizeM
                  ? t(isOver ? 'docks.doesNotFit' : 'docks.fits', { size: formatMetres(sizeM) })
                  : t('hazards.reason.needs_length')
              }
            />
          ),
      )}
    </Section>
  );
}

export function BlockedNearby({ dock }: { dock: Dock }) {
  const { t } = useTranslation();
  const truck = useTruck();
  const nowMs = useMinute();
  const isChecked = useHazardStore(state => state.cache === 'whole');
  const blocked = useNearbyHazards(dock.entrance ?? dock, CLOSE_BY_M).filter(
    ({ status }) => status === 'blocked',
  );
  return (
    <Section title={t('docks.blockedNearby')}>
      {blocked.length === 0 && (
        <Text muted>{t(isChecked ? 'docks.noneBlocked' : 'map.notChecked')}</Text>
      )}
      {blocked.slice(0, MOST_HAZARDS).map(({ hazard, awayM }) => (
        <HazardRow
          key={hazard.id}
          hazard={hazard}
          classification={classify(hazard, truck, nowMs)}
          where={formatDistance(awayM)}
        />
      ))}
      {blocked.length > MOST_HAZARDS && (
        <Text muted>{t('docks.moreBlocked', { total: blocked.length - MOST_HAZARDS })}</Text>
      )}
    </Section>
  );
}
