const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const CLIENT = path.join(__dirname, '../..');

/** Does what Metro does for a phone. Without it, `className` yields no styles under Jest. */
module.exports = function compileStyles() {
  const cli = [
    require.resolve('tailwindcss/lib/cli'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ];
  const env = { ...process.env, NATIVEWIND_OS: 'ios' };
  const css = execFileSync(process.execPath, cli, { cwd: CLIENT, env, stdio: 'pipe' });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  mkdirSync(path.join(CLIENT, '.cache'), { recursive: true });
  writeFileSync(path.join(CLIENT, '.cache/phone-styles.json'), JSON.stringify(styles));
};
