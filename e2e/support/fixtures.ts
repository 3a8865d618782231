import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../server/test/support/server';
import { newWindow, type WindowOptions } from './window';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on a new database, for this test alone. */
  server: TestServer;
  /** Opens the app at a path under /app, in a new window at phone size. */
  openApp: (actor, path?: string, options?: WindowOptions) => Promise<Page>;
  /** Chromium logs each refused request as an error, so a test lists those that it provokes. */
  provokedFailures: RegExp[];
}

const FAILED_REQUEST = /^(Failed to load resource|WebSocket connection)/;

function watch(window: BrowserContext, ourHost: string, faults: string[]) {
  const checkHost = (address: string) => {
    const { host } = new URL(address);
    if (host !== '' && host !== ourHost) faults.push(`A request went to ${address}`);
  };
  window.on('request', (request) => checkHost(request.url()));
  window.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  window.on('weberror', (thrown) => faults.push(`Uncaught ${thrown.error().stack}`));
  window.on('console', (line) => {
    if (line.type() === 'error') faults.push(`${line.text()} ${line.location().url}`);
  });
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  provokedFailures: ({}, provide) => provide([]),

  openApp: async ({ browser, server, provokedFailures }, provide) => {
    const windows: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (actor, path = '/', options) => {
      const window = await newWindow(browser, server.url, actor, options);
      windows.push(window);
      watch(window, new URL(server.url).host, faults);
      const page = await window.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(windows.map((window) => window.close()));

    const isProvoked = (fault) =>
      FAILED_REQUEST.test(fault) && provokedFailures.some((failure) => failure.test(fault));
    expect(
      faults.filter((fault) => !isProvoked(fault)),
      'console errors and outside requests',
    ).toEqual([]);
  },
});

export { expect };
