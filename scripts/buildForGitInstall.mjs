// npm runs `prepare` in two cases: after an install in this checkout, which needs no build, and in its
// scratch clone when another project installs this one from git, where `prepack` does not run.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const isForAnotherProject = realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.');

if (isForAnotherProject && process.env.npm_config_global === 'true') {
  // npm would report success and leave a link to the scratch clone, which it then deletes.
  console.error(
    'npm cannot install this from git with -g. Leave out -g, or install the file from `npm pack`.',
  );
  process.exitCode = 1;
} else if (isForAnotherProject) {
  execSync('npm run build', { stdio: 'inherit' });
}
