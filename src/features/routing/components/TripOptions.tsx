import { MS_PER_MINUTE } from '@truck-nav/core';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, ChipBar, Dialog, IconButton, Text, Wrap } from '../../../shared/components';
import { formatTimeAt } from '../../../shared/format';
import { useMinute } from '../../../shared/hooks/useMinute';
import { stopAvoiding, useTripStore } from '../../../store/tripStore';

const STEP_MS = 15 * MS_PER_MINUTE;
const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6];

function DepartureDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const nowMs = useMinute();
  const soonestMs = (Math.floor(nowMs / STEP_MS) + 1) * STEP_MS;
  const [wantedMs, setWantedMs] = useState(useTripStore.getState().departAtMs ?? soonestMs);
  const chosen = moment(Math.max(soonestMs, wantedMs));
  const shift = (steps: number) => () => setWantedMs(chosen.valueOf() + steps * STEP_MS);
  const leave = (departAtMs?: number) => {
    useTripStore.setState({ departAtMs });
    onClose();
  };
  return (
    <Dialog title={t('routing.departure')} onDismiss={onClose}>
      <Wrap rowGap={0}>
        {DAYS_AHEAD.map(days => moment(nowMs).add(days, 'days')).map((day, days) => (
          <Chip
            key={days}
            label={days ? day.format('ddd D') : t('routing.today')}
            selected={day.isSame(chosen, 'day')}
            onPress={() =>
              setWantedMs(day.set({ hour: chosen.hour(), minute: chosen.minute() }).valueOf())
            }
          />
        ))}
      </Wrap>
      <Wrap gap={0} style={styles.clock}>
        <IconButton
          icon="chevron-double-left"
          label={t('routing.hourEarlier')}
          onPress={shift(-4)}
        />
        <IconButton icon="chevron-left" label={t('routing.earlier')} onPress={shift(-1)} />
        <Text variant="title" aria-live="polite">
          {chosen.format('h:mm a')}
        </Text>
        <IconButton icon="chevron-right" label={t('routing.later')} onPress={shift(1)} />
        <IconButton icon="chevron-double-right" label={t('routing.hourLater')} onPress={shift(4)} />
      </Wrap>
      <Button label={t('routing.setTime')} onPress={() => leave(chosen.valueOf())} />
      <Button kind="plain" label={t('routing.leaveNow')} onPress={() => leave()} />
    </Dialog>
  );
}

/** When the truck leaves, and what the driver chose to avoid. */
export function TripOptions() {
  const { t } = useTranslation();
  const nowMs = useMinute();
  const { departAtMs, avoided } = useTripStore();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ChipBar>
        <Chip
          icon="clock-outline"
          label={
            departAtMs
              ? t('routing.leaveAt', { time: formatTimeAt(departAtMs, nowMs) })
              : t('routing.leaveNow')
          }
          onPress={() => setIsChoosing(true)}
        />
        {avoided.map(({ id, name }) => (
          <Chip
            key={id}
            icon="close"
            label={t('routing.avoiding', { name })}
            accessibilityLabel={t('routing.stopAvoiding', { name })}
            onPress={() => stopAvoiding(id)}
          />
        ))}
      </ChipBar>
      {isChoosing && <DepartureDialog onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ clock: { justifyContent: 'space-between' } });
