// Runs each code generator, and fails if that changes the working tree.
import { execSync } from 'node:child_process';

const GENERATOR_COMMANDS = [
  'npm run -s generate:api',
  'npm run -s generate:migrations',
  'go -C server generate ./...',
];

function readTreeState(): string {
  return execSync('git status --porcelain && git diff', { encoding: 'utf8', maxBuffer: Infinity });
}

for (const command of GENERATOR_COMMANDS) {
  const stateBefore = readTreeState();
  execSync(command, { stdio: ['ignore', 'ignore', 'inherit'] });
  if (readTreeState() !== stateBefore) {
    throw new Error(`"${command}" changed its generated files: review and commit them`);
  }
}
console.log('Generated files are up to date');
