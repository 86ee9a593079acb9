const { execSync } = require('node:child_process');

module.exports = async () => {
  execSync('npx tsx scripts/build.ts backend map', { stdio: 'inherit' });
};
