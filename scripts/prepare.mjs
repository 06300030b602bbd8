// npm runs `prepare` after every install in a checkout, and also when it installs this package from git.
// Only the second, which starts in another folder, needs a build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const startedIn = realpathSync(process.env.INIT_CWD ?? '.');
if (!startedIn.startsWith(realpathSync('.'))) execSync('npm run build', { stdio: 'inherit' });
