// Bundles the app for both phones with Metro, and compiles each bundle with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

// What a step prints is shown only if it fails.
const run = (command, ...args) => execFileSync(command, args, { stdio: 'pipe', encoding: 'utf8' });

const folder = mkdtempSync(join(tmpdir(), 'bundles-'));
try {
  for (const platform of ['ios', 'android']) {
    const [bundle, bytecode] = ['js', 'hbc'].map(type => join(folder, `${platform}.${type}`));
    const options = {
      platform,
      dev: false,
      minify: false,
      'entry-file': 'index.js',
      'bundle-output': bundle,
    };
    run(
      'npx',
      'react-native',
      'bundle',
      ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, `${value}`]),
    );
    run(HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, bundle);
    console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
} finally {
  rmSync(folder, { recursive: true });
}
