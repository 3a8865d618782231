const { once } = require('node:events');

module.exports = async function afterAllTests() {
  globalThis.apiServer.disconnect();
  await once(globalThis.apiServer, 'exit');
};
