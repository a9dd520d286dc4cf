import { join } from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

const IDLE_TIMEOUT_MS = 30_000;

/** Matches the files that a phone has in the installed app and never downloads. */
function isBundledFile({ pathname, search }: URL) {
  return search === '' && /^\/($|_expo\/|assets\/|favicon\.ico$)/.test(pathname);
}

/** Monitors and controls the device's connection. */
export class Network {
  readonly origins = new Set<string>();
  private requests: Request[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', (request) => {
      const url = new URL(request.url());
      this.origins.add(url.origin);
      if (request.isNavigationRequest()) this.pendingRequests.clear();
      if (request.method() === 'GET' && isBundledFile(url)) return;
      this.requests.push(request);
      this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('websocket', (socket) => this.origins.add(new URL(socket.url()).origin));
  }

  /** Resolves when the page has gone idle with no request pending and no new request sent. */
  async waitForIdle() {
    await expect(async () => {
      expect(this.pendingRequests.size, 'pending request count').toBe(0);
      const requestCount = this.requests.length;
      // Request events arrive in order, so this fetch flushes those of all earlier requests.
      await this.page.evaluate(async () => {
        await new Promise((resolve) => requestIdleCallback(resolve));
        await fetch('/');
      });
      expect(this.requests.length, 'request count').toBe(requestCount);
    }).toPass({ intervals: [50], timeout: IDLE_TIMEOUT_MS });
  }

  /** Returns the method, URL, headers and body of each request caused by `action`, sorted. */
  async captureRequests(action: () => Promise<unknown>) {
    await this.waitForIdle();
    this.requests = [];
    await action();
    await this.waitForIdle();
    // Fires any timer that would send a request later, such as a debounce or a retry.
    await this.page.clock.fastForward('10:00');
    await this.waitForIdle();
    return this.requests
      .map((request) =>
        JSON.stringify([request.method(), request.url(), request.headers(), request.postData()]),
      )
      .sort();
  }

  /** Holds the requests for `operation` that match `filter` until `release` is called. */
  async holdRequests(operation: string, filter = (_params: URLSearchParams) => true) {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    let heldCount = 0;
    await this.page.route(
      (url) => url.pathname.endsWith(operation) && filter(url.searchParams),
      async (route) => {
        heldCount += 1;
        await released;
        await route.continue();
      },
    );
    return { release, waitForRequest: () => expect.poll(() => heldCount).toBeGreaterThan(0) };
  }

  /** Bundled files are served from disk, so that the app can restart while offline. */
  async disconnect() {
    await this.page.route(isBundledFile, (route) => {
      const file = decodeURIComponent(new URL(route.request().url()).pathname.slice(1));
      return route.fulfill({ path: join(process.env.BAPGIL_SITE!, file || 'index.html') });
    });
    await this.page.context().setOffline(true);
  }

  async reconnect() {
    await this.page.context().setOffline(false);
  }
}
