// Real servers for Jest, Playwright, node:test and the benchmark. Run them from the project's root.
//
//   const server = await startServer();
//   const { accessToken } = await server.register('ada@example.com');
//   await server.dispose();
import { execFileSync, fork, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';

export const PASSWORD = 'correct horse battery';
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

const BUNDLE = 'build/test-server.mjs';
const COMMAND = 'build/notes-quiz-learning.mjs';
/** Every test comes from one address. */
const ROOMY_LIMITS = { registrationsPerHour: 1e9, signInsPerHour: 1e9, resetsPerHour: 1e9 };

/** As `limits`, it makes any disk count as full. */
export const FULL_DISK = { diskReserveBytes: 1e18, diskReservePart: 1 };

const built = new Set();
let serial = 0;

export const newEmail = () => `learner${++serial}@example.com`;

/** Once in each process. */
function build(entry, output) {
  if (!built.has(output))
    execFileSync(process.execPath, ['scripts/build-server.mjs', entry, output]);
  built.add(output);
  return output;
}

/** Starts the built command, with these settings alone. */
export const launch = (env, ...words) =>
  spawn(process.execPath, [build('server/main.ts', COMMAND), ...words], { env });

export async function outcomeOf(child) {
  const [[code], output, errors] = await Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]);
  return { code, output, errors };
}

class TestServer {
  /** All that it has printed, over all its runs. */
  output = '';
  port = 0;
  printed = new EventEmitter();
  linksRead = new Set();

  constructor(folder, options) {
    Object.assign(this, { folder, options, dataDir: options.dataDir ?? join(folder, 'data') });
    this.clock = { offset: options.startTime ? options.startTime - Date.now() : 0 };
  }

  get dataSettings() {
    return { DATA_DIR: this.dataDir, DATABASE_URL: this.database?.url, DATABASE_DISK: this.folder };
  }

  /** Runs the built command on this server's data, and resolves to `{ code, output, errors }`. */
  command(...words) {
    return outcomeOf(launch(this.dataSettings, ...words));
  }

  /** Resolves to the link that `account add` prints. */
  async addAccount(email) {
    const { output, errors } = await this.command('account', 'add', email);
    if (errors) throw new Error(errors);
    return output.match(/^http\S+/m)[0];
  }

  /** After `stop` or `kill`, it starts again on the same port, with the same data and clock. */
  async start() {
    const { env, limits = ROOMY_LIMITS, webFolder, nodeOptions = [] } = this.options;
    const options = JSON.stringify({ limits, webFolder, clock: this.clock });
    // None of the caller's own settings get through, so no real data can be touched.
    this.process = fork(build('test/serverProcess.ts', BUNDLE), [options], {
      env: { PORT: this.port, SIGN_UP: 'open', ...this.dataSettings, ...env },
      execArgv: nodeOptions,
      silent: true,
      serialization: 'advanced',
    });
    this.exited = once(this.process, 'close');
    for (const stream of [this.process.stdout, this.process.stderr]) {
      stream.setEncoding('utf8').on('data', printed => {
        this.output += printed;
        this.printed.emit('text');
      });
    }
    Object.assign(this, await this.nextMessage());
  }

  async nextMessage() {
    const [message] = await Promise.race([
      once(this.process, 'message'),
      this.exited.then(() => Promise.reject(new Error(`The server ended:\n${this.output}`))),
    ]);
    return message;
  }

  /** Shuts down cleanly, and resolves to the exit code. */
  async stop(signal = 'SIGTERM') {
    this.process.kill(signal);
    const [code] = await this.exited;
    return code;
  }

  kill() {
    return this.stop('SIGKILL');
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async dispose() {
    await this.kill();
    await rm(this.folder, { recursive: true, force: true });
  }

  /** Has test/serverProcess.ts do one of its actions. */
  ask(action, argument) {
    this.process.send({ action, argument });
    return this.nextMessage().then(({ result }) => result);
  }

  /** Sets the clock, forwards or back, and waits for the purges that are then due. */
  setClock(instant, { isFrozen = false } = {}) {
    const time = new Date(instant).getTime();
    this.clock = isFrozen ? { frozenAt: time } : { offset: time - Date.now() };
    return this.ask('setClock', this.clock);
  }

  advanceClock(milliseconds) {
    const { frozenAt, offset } = this.clock;
    const isFrozen = frozenAt !== undefined;
    return this.setClock((frozenAt ?? Date.now() + offset) + milliseconds, { isFrozen });
  }

  /** All that is stored of one account, for `restoreAccount`. Neither restarts the server. */
  snapshotAccount(accountId) {
    return this.ask('snapshotAccount', accountId);
  }

  restoreAccount(snapshot) {
    return this.ask('restoreAccount', snapshot);
  }

  /** Copies the data, for `restore`. Like that and `wipe`, it restarts the server. */
  async snapshot() {
    await this.stop();
    const snapshot = this.database
      ? await this.options.postgres.createDatabase(this.database)
      : join(this.folder, `snapshot${++serial}`);
    if (!this.database) await cp(this.dataDir, snapshot, { recursive: true });
    await this.start();
    return snapshot;
  }

  async restore(snapshot) {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
    if (this.database) this.database = await this.options.postgres.createDatabase(snapshot);
    else if (snapshot) await cp(snapshot, this.dataDir, { recursive: true });
    await this.start();
  }

  wipe() {
    return this.restore();
  }

  /** Waits for the next reset link that is printed for this address. */
  async resetLink(email) {
    for (;;) {
      const [, , link] =
        [...this.output.matchAll(/^Reset link for (\S+): (\S+)\n/gm)].find(
          match => match[1] === email && !this.linksRead.has(match[2]),
        ) ?? [];
      if (link) {
        this.linksRead.add(link);
        return link;
      }
      await once(this.printed, 'text');
    }
  }

  /** One request. A `body` that is not a string or bytes is sent as JSON. */
  async request(method, path, { body, token, headers, ...options } = {}) {
    const isRaw = body === undefined || typeof body === 'string' || Buffer.isBuffer(body);
    const bytes = isRaw ? body : JSON.stringify(body);
    const request = (this.options.env?.TLS_CERT ? httpsRequest : httpRequest)({
      host: '127.0.0.1',
      port: this.port,
      method,
      path,
      agent: false,
      headers: {
        ...(bytes !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      ...options,
    });
    // A refusal can arrive, and the connection close, before the whole body is sent.
    const [response] = await once(request.on('error', () => {}).end(bytes), 'response');
    const raw = await buffer(response);
    const { 'content-type': type = '', 'content-encoding': encoding } = response.headers;
    const isBytes = encoding || type === 'application/octet-stream';
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isBytes ? raw : type.includes('/json') ? JSON.parse(raw) : String(raw),
    };
  }

  async openSession(path, email, password) {
    const { body } = await this.request('POST', path, { body: { email, password } });
    if (!body.user) throw new Error(body.message);
    return body;
  }

  /** Creates an account, and resolves to its session. */
  register(email = newEmail(), password = PASSWORD) {
    return this.openSession('/auth/register', email, password);
  }

  /** Another session. Devices that share one end it when they refresh. */
  signIn(email, password = PASSWORD) {
    return this.openSession('/auth/login', email, password);
  }
}

/**
 * Starts a server on a free port with empty data. Its address is `origin`. Options:
 *
 * - `env`: settings, as for the command. Sign-up is open unless they say otherwise
 * - `limits`: overrides of server/limits.ts. Unless given, those on one address are lifted
 * - `dataDir`: the embedded database's folder, in place of a new one
 * - `startTime`: what its clock shows at first, in milliseconds
 * - `webFolder`: a folder to serve in place of dist/
 * - `postgres`: the result of `startPostgres` in scripts/postgres.mjs, to use that database
 * - `database`: with `postgres`, another server's `database`, to share it
 * - `nodeOptions`: arguments for Node
 */
export async function startServer(options = {}) {
  const server = new TestServer(await mkdtemp(join(tmpdir(), 'notes-server-')), options);
  server.database = options.database ?? (await options.postgres?.createDatabase());
  try {
    await server.start();
  } catch (error) {
    await server.dispose();
    throw error;
  }
  return server;
}
