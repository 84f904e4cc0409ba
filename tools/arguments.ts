import { parseArgs, type ParseArgsConfig } from 'node:util';

/** An option with no "--" before it goes to npm, which passes it on only as a variable. */
function isKeptByNpm(option: string): boolean {
  const variable = new RegExp(`^npm_config_${option.replaceAll('-', '_?')}$`);
  return Object.entries(process.env).some(([name, value]) => variable.test(name) && value);
}

/** Like parseArgs, but a command never runs as if an option that npm kept had not been given. */
export function readArguments<Config extends ParseArgsConfig>(
  config: Config,
): ReturnType<typeof parseArgs<Config>> {
  const args = process.argv.slice(2);
  for (const [name, { type }] of Object.entries(config.options ?? {})) {
    if (!isKeptByNpm(name)) {
      continue;
    }
    // npm parts an option from a value that follows it after a space.
    if (type === 'string') {
      throw new Error(`npm kept --${name} for itself. Put "--" before the command's options.`);
    }
    args.unshift(`--${name}`);
  }
  return parseArgs<Config>({ ...config, args });
}
