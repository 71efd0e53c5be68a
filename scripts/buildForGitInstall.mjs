// npm runs `prepare` in two cases: after an install in this checkout, which needs no build, and in its
// scratch clone when another project installs this one from git, where `prepack` does not run.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const installingProject = realpathSync(process.env.npm_config_local_prefix ?? '.');

if (installingProject !== realpathSync('.')) execSync('npm run build', { stdio: 'inherit' });
