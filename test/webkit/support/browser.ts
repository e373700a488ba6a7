import {once} from 'node:events';
import {createServer} from 'node:net';
import {WebDriver} from 'selenium-webdriver';
import {Executor, HttpClient} from 'selenium-webdriver/http';
import {DriverService} from 'selenium-webdriver/remote';

const LOOPBACK = '127.0.0.1';

/** Starts WebKitGTK's own small browser, on the display that it inherits. */
export async function startWebKit() {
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
  return WebDriver.createSession(executor, capabilities, () => {
    deadEnd.close();
    return service.kill();
  });
}
