import {
  MINUTES_PER_DAY,
  minuteOfDay,
  minuteOfWeek,
  shiftSpan,
  type Shift,
  type Timezone,
} from '@truck-nav/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../format';
import { useMinute } from '../hooks/useMinute';
import { RADIUS, SPACE, useColours } from '../theme';
import { Text } from './Text';
import { Wrap } from './Wrap';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** `none` is what a day with no hours reads. Today is the zone's own today. */
export function WeeklyHours({
  hours,
  zone,
  none,
}: {
  hours: Shift[];
  zone: Timezone;
  none: string;
}) {
  const { t } = useTranslation();
  const { tones } = useColours();
  const today = Math.floor(minuteOfWeek(zone, useMinute()) / MINUTES_PER_DAY);

  function describe(shift: Shift): string {
    const [open, close] = [minuteOfDay(shift.open), minuteOfDay(shift.close)];
    if (open === 0 && shiftSpan(shift).minutes === MINUTES_PER_DAY) return t('common.allDay');
    return t(close <= open && close > 0 ? 'common.overnight' : 'common.shift', {
      open: formatClock(open),
      close: formatClock(close),
    });
  }

  return (
    <View>
      {MONDAY_FIRST.map(day => {
        const isToday = day === today;
        const shifts = hours
          .filter(shift => shift.day === day)
          .sort((a, b) => minuteOfDay(a.open) - minuteOfDay(b.open));
        const look = {
          variant: isToday ? 'strong' : 'body',
          colour: isToday ? tones.info.text : undefined,
        } as const;
        const name = moment.weekdays(day);
        return (
          <Wrap
            key={day}
            accessible
            top
            rowGap={0}
            style={[styles.day, isToday && { backgroundColor: tones.info.tint }]}
          >
            <Text {...look}>{isToday ? t('common.today', { day: name }) : name}</Text>
            <Text {...look} muted={shifts.length === 0} style={styles.shifts}>
              {shifts.map(describe).join('\n') || none}
            </Text>
          </Wrap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    marginHorizontal: -SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  shifts: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
