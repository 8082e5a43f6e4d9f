/** ESLint's rules for imports take minutes, and esbuild gives the same graph in a second. */
import { build } from 'esbuild';

/** What these files, and all that they reach, import as they load: neither types nor an `import()`. */
export async function importGraph(
  files: string[],
  resolveExtensions: string[],
): Promise<Record<string, string[]>> {
  const { metafile } = await build({
    stdin: {
      contents: files.map((file) => `import ${JSON.stringify(file)}`).join('\n'),
      resolveDir: '.',
    },
    bundle: true,
    format: 'esm',
    packages: 'external',
    external: ['*.png', '*.json', '*.tflite'],
    resolveExtensions,
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  return Object.fromEntries(
    Object.entries(metafile.inputs).map(([file, { imports }]) => [
      file,
      imports.filter(({ kind }) => kind !== 'dynamic-import').map(({ path }) => path),
    ]),
  );
}
