import { Option } from 'commander';

export const dataOption = (): Option =>
  new Option('--data <dir>', 'the data directory').default('./data');
