import { execFileSync } from 'node:child_process';

/** Builds the web app, unless its sources are unchanged. */
export default function buildApp() {
  execFileSync(process.execPath, ['scripts/buildWeb.js', '--quick'], {
    stdio: 'inherit',
  });
}
