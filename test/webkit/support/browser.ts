import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {WebDriver} from 'selenium-webdriver';
import {Executor, HttpClient} from 'selenium-webdriver/http';
import {DriverService} from 'selenium-webdriver/remote';

const LOOPBACK = '127.0.0.1';
const START_LIMIT_MS = 40_000;
const MOST_STARTS = 3;

/** Undefined if the browser never answers, for which its driver would wait for ever. */
async function tryToStart() {
  // Whatever is not for a test's own server goes to a proxy that hangs up.
  const deadEnd = createServer(socket => socket.destroy()).unref();
  await once(deadEnd.listen(0, LOOPBACK), 'listening');
  const proxy = `${LOOPBACK}:${deadEnd.address().port}`;

  const service = new DriverService.Builder('WebKitWebDriver')
    .setHostname(LOOPBACK)
    .addArguments(`--host=${LOOPBACK}`)
    .setEnvironment({
      ...process.env,
      GDK_BACKEND: 'x11',
      // A session bus would start half a desktop's services.
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      NO_AT_BRIDGE: '1',
      // With no graphics card, compositing is slow and proves nothing more.
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    })
    .build();
  const executor = new Executor(new HttpClient(await service.start()));
  const capabilities = {
    proxy: {
      proxyType: 'manual',
      httpProxy: proxy,
      sslProxy: proxy,
      noProxy: [LOOPBACK],
    },
    'webkitgtk:browserOptions': {
      // With no pop-up blocker, only the page's own walls are tested.
      args: [
        '--automation',
        '--javascript-can-open-windows-automatically=true',
      ],
    },
    timeouts: {script: 120_000},
    unhandledPromptBehavior: 'ignore',
  };
  const stop = () => {
    deadEnd.close();
    return service.kill();
  };
  const driver = WebDriver.createSession(executor, capabilities, stop);
  const started = await Promise.race([
    driver.getWindowHandle(),
    delay(START_LIMIT_MS, false, {ref: false}),
  ]);
  if (!started) {
    await stop();
  }
  return started ? driver : undefined;
}

/** Starts WebKitGTK's own small browser, on the display that it inherits. */
export async function startWebKit() {
  for (let starts = 0; starts < MOST_STARTS; starts++) {
    const driver = await tryToStart();
    if (driver) {
      return driver;
    }
  }
  throw new Error(
    'WebKitGTK did not start. It needs the display that `npm run test:webkit` gives it.',
  );
}
