// Runs outside Jest's sandbox, so it can load the real server. Each test file gets a network of its
// own between the app and the stand-in, which a test can cut.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { tsImport } from 'tsx/esm/api';
import { WebSocket } from 'ws';

let serverKit;

async function openNetwork() {
  const open = new Map();
  const network = { serverPort: 0, blocked: 'all' };
  const blocks = (isStream) =>
    network.blocked === 'all' || (isStream && network.blocked === 'stream');

  const relay = createServer((app) => {
    app.on('error', () => app.destroy());
    app.once('data', (request) => {
      const isStream = request.includes('/api/stream');
      if (blocks(isStream)) return app.destroy();
      const server = connect(network.serverPort, '127.0.0.1');
      open.set(app, isStream);
      server.on('error', () => app.destroy());
      app.on('close', () => open.delete(app) && server.destroy());
      server.write(request);
      app.pipe(server).pipe(app);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(network, {
    apiUrl: `http://127.0.0.1:${relay.address().port}/api`,
    block(what) {
      network.blocked = what;
      for (const [socket, isStream] of open) if (blocks(isStream)) socket.destroy();
    },
    close() {
      network.block('all');
      relay.close();
    },
  });
}

export default class StandinEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.network = await openNetwork();
    this.global.WebSocket = WebSocket;
    this.global.outside = {
      network: this.network,
      loadServerKit: () => (serverKit ??= tsImport('@sft/cli/testing', import.meta.url)),
    };
  }

  async teardown() {
    this.network.close();
    await super.teardown();
  }
}
