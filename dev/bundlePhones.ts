// npm run bundle:phones: the JavaScript half of each release build, which needs no phone SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../server/command';

const PLATFORMS = ['android', 'ios'];
const UNRELEASED_FOLDERS = ['dev/', 'test/'];
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function run(program: string, args: string[]): void {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

// The flags here and in compile() are those that Gradle and Xcode pass.
function bundle(platform: string, script: string): void {
  run('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${path.dirname(script)}`,
  ]);
}

function compile(script: string, bytecode: string): void {
  run(HERMESC, ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, script]);
}

function refuseUnreleasedFiles(script: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const strays = sources
    .map(source => path.relative('.', source))
    .filter(file => UNRELEASED_FOLDERS.some(folder => file.startsWith(folder)));
  if (strays.length > 0) {
    throw new Error(`${script} holds files that must not be released: ${strays.join(', ')}`);
  }
}

void runCommand(() => {
  for (const platform of PLATFORMS) {
    const folder = path.join('build', platform);
    const script = path.join(folder, 'index.js');
    const bytecode = path.join(folder, 'index.hbc');
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });

    bundle(platform, script);
    refuseUnreleasedFiles(script);
    compile(script, bytecode);
    console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB`);
  }
});
