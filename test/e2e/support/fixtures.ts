import { expect, test as baseTest, type Locator, type ViewportSize } from '@playwright/test';

import { createSimulator, type Simulator } from './simulator';

export const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
} satisfies Record<string, ViewportSize>;

/** `--bar-height` in dev/preview/components/layout.css. */
const SIMULATOR_BAR_HEIGHT = 44;

interface Fixtures {
  /** The size of the app's screen area. Set it with `test.use({ screenSize })`. */
  screenSize: ViewportSize;
  /** The app's screen area, without the simulator, on a freshly installed app. */
  app: Locator;
  simulator: Simulator;
}

export const test = baseTest.extend<Fixtures>({
  screenSize: [SCREEN_SIZES.regular, { option: true }],

  viewport: ({ screenSize }, provide) =>
    provide({ ...screenSize, height: screenSize.height + SIMULATOR_BAR_HEIGHT }),

  /** Fails the test on a page error, or on a request to another origin, which it also blocks. */
  context: async ({ context, baseURL }, provide) => {
    const violations: string[] = [];
    const previewHost = baseURL && new URL(baseURL).host;
    const isExternal = (url: URL) => url.host !== '' && url.host !== previewHost;
    context.on('weberror', (event) => violations.push(`Page error: ${event.error().stack}`));
    await context.route(isExternal, (route) => {
      violations.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isExternal, (socket) => {
      violations.push(`WebSocket to ${socket.url()}`);
      return socket.close();
    });
    await provide(context);
    expect(violations).toEqual([]);
  },

  app: async ({ page }, provide) => {
    await page.goto('/');
    await provide(page.getByTestId('app-screen'));
  },

  simulator: ({ page }, provide) => provide(createSimulator(page)),
});

export { expect };
