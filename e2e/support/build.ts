import { execSync } from 'node:child_process';

export default function build() {
  execSync('npm run -s build', { stdio: 'inherit' });
}
