// Cuts moment-timezone's data down to Australia, into core/src/hours/zones.json. Run: npm run assets
import { TIMEZONES } from '@truck-nav/core/src/model';
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { writeFileSync } from 'node:fs';

const [FIRST_YEAR, LAST_YEAR] = [2015, 2050];

const zones = TIMEZONES.map(name =>
  moment.tz.pack(moment.tz.filterYears({ ...moment.tz.zone(name)!, name }, FIRST_YEAR, LAST_YEAR)),
);
writeFileSync('core/src/hours/zones.json', `${JSON.stringify(zones, null, 2)}\n`);
