import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { PHONE } from '../../../scripts/chromium.mjs';
import { freePort } from '../../../scripts/postgres.mjs';

/** WebDriver's codes for the keys that Playwright names. */
const KEYS = {
  Backspace: '\ue003',
  Tab: '\ue004',
  Enter: '\ue006',
  Shift: '\ue008',
  Control: '\ue009',
  Alt: '\ue00a',
  Escape: '\ue00c',
  Space: ' ',
  End: '\ue010',
  Home: '\ue011',
  ArrowLeft: '\ue012',
  ArrowUp: '\ue013',
  ArrowRight: '\ue014',
  ArrowDown: '\ue015',
  Delete: '\ue017',
  Meta: '\ue03d',
  '\n': '\ue006',
};
const WINDOW = { x: 0, y: 0, width: 500, height: PHONE.height + 100 };
const SOON = { intervals: [10, 20, 50], timeout: 60_000 };

const [DOWN, UP] = ['pointerDown', 'pointerUp'].map(type => ({ type, button: 0 }));
const moveTo = (x, y) => ({ type: 'pointerMove', x: Math.round(x), y: Math.round(y) });

/** Holds the keys down in their order, and lets go in reverse. */
function stroke(names) {
  const values = names.map(name => KEYS[name] ?? name);
  return [
    ...values.map(value => ({ type: 'keyDown', value })),
    ...values.reverse().map(value => ({ type: 'keyUp', value })),
  ];
}

/** A program that ends with this worker, even if that never gets to close its browser. */
function start(...command) {
  const child = spawn(...command);
  process.once('exit', () => child.kill());
  return child;
}

async function stop(child) {
  if (child.kill()) await once(child, 'exit');
}

/** An X server, and so a clipboard, that no other worker shares. */
async function startScreen(takesScreenshots) {
  const home = await mkdtemp(join(tmpdir(), 'notes-webkit-'));
  const server = start('Xvfb', ['-displayfd', '3', '-noreset', '-screen', '0', '600x1000x24'], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
  });
  const [display] = await once(server.stdio[3], 'data');
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    DISPLAY: `:${parseInt(display, 10)}`,
    LANG: 'C.UTF-8',
    // Without a graphics card, plain drawing is several times as quick. But a screenshot then hangs.
    ...(!takesScreenshots && { WEBKIT_DISABLE_COMPOSITING_MODE: '1' }),
  };
  return {
    env,
    /** xclip offers one type at a time. It serves it until the clipboard is filled again. */
    async fillClipboard({ html, plain }) {
      const options = ['-selection', 'clipboard', '-target', html ? 'text/html' : 'UTF8_STRING'];
      const data = html ?? plain;
      spawn('xclip', options, { env, stdio: ['pipe', 'ignore', 'ignore'] }).stdin.end(data);
      await expect(async () => {
        const read = promisify(execFile)('xclip', [...options, '-out'], {
          env,
          maxBuffer: Infinity,
          timeout: 5000,
        });
        expect((await read).stdout === data).toBe(true);
      }).toPass(SOON);
    },
    async close() {
      await stop(server);
      await rm(home, { recursive: true, maxRetries: 5 });
    },
  };
}

/** A browser as `EditorPage` needs it: WebKitGTK, through the WebDriver protocol. */
export async function startWebKit({ takesScreenshots } = {}) {
  const screen = await startScreen(takesScreenshots);
  const port = await freePort();
  const driver = start('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    env: screen.env,
    stdio: 'ignore',
  });

  async function request(method, path, body) {
    const url = `http://127.0.0.1:${port}${path}`;
    const { value } = await (await fetch(url, { method, body: JSON.stringify(body) })).json();
    if (value?.error) throw new Error(`WebKit, ${value.error}: ${value.message}`);
    return value;
  }

  await expect(() => request('GET', '/status')).toPass(SOON);
  const { sessionId } = await request('POST', '/session', { capabilities: {} });
  const session = `/session/${sessionId}`;
  const post = (path, body) => request('POST', session + path, body);
  const act = (type, actions) => post('/actions', { actions: [{ type, id: type, actions }] });
  const evaluate = (run, argument) =>
    post('/execute/sync', { script: `return (${run})(arguments[0])`, args: [argument ?? null] });
  await post('/window/rect', WINDOW);

  return {
    evaluate,
    async goTo(url) {
      await post('/url', { url });
      if (await evaluate(() => frames.length)) await post('/frame', { id: 0 });
    },
    type: text =>
      act(
        'key',
        [...text].flatMap(key => stroke([key])),
      ),
    press: keys => act('key', stroke(keys.split(/\+(?!$)/))),
    click(x, y, clickCount) {
      return act('pointer', [moveTo(x, y), ...Array(clickCount).fill([DOWN, UP]).flat()]);
    },
    drag: (from, to) => act('pointer', [moveTo(...from), DOWN, moveTo(...to), UP]),
    fillClipboard: screen.fillClipboard,
    screenshot: async () => Buffer.from(await request('GET', `${session}/screenshot`), 'base64'),
    async close() {
      try {
        await request('DELETE', session);
      } finally {
        await stop(driver);
        await screen.close();
      }
    },
  };
}
