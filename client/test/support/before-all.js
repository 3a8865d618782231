const { fork } = require('node:child_process');
const path = require('node:path');
const compileStyles = require('./compile-styles');

module.exports = async function beforeAllTests() {
  compileStyles();
  const server = fork(path.join(__dirname, 'server.mts'), {
    cwd: path.join(__dirname, '../../..'),
    execArgv: ['--import', 'tsx'],
  });
  const scene = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start.')));
  });
  globalThis.apiServer = server;
  process.env.EXPO_PUBLIC_API_URL = scene.url;
  process.env.TEST_SCENE = JSON.stringify(scene);
};
