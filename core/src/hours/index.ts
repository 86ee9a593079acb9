export * from './localTime';
export * from './weeklyHours';
