import './build';
import { ensureBrowser } from './lib/browser';
import { run } from './lib/commands';

ensureBrowser();

console.log('Testing the rules and the server…');
run('npm', ['run', '--silent', 'jest']);

console.log('Testing the app under its iOS and Android presets…');
run('npm', ['test', '--silent', '--workspace', 'client']);

console.log('Testing the app in a browser…');
run('playwright', ['test']);
