const { execFileSync } = require('node:child_process');

/** Compiles the app's classes as for a phone, once for every test file. */
module.exports = function compileStyles() {
  process.env.COMPILED_STYLES = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'app/globals.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
  );
};
