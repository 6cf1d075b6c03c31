// Builds what the browser tests open. Name parts to build only those: npm run bundle -w e2e -- app
import { execSync } from 'node:child_process';
import { ROOT } from './sites';

const COMMANDS = {
  app: 'npm exec -w dev -- expo export --platform web',
  release: 'npm run build',
};

const asked = process.argv.slice(2);
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' };

for (const [part, command] of Object.entries(COMMANDS)) {
  if (asked.length === 0 || asked.includes(part))
    execSync(command, { cwd: ROOT, env, stdio: ['ignore', 'ignore', 'inherit'] });
}
