import { buildTargets } from './buildTargets';

buildTargets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
