import { build } from 'esbuild';

await build({
  entryPoints: ['src/main.ts', 'src/purge.ts'],
  outdir: 'dist',
  // Libraries are compiled in too: dist/ then needs no node_modules, and the process far less memory.
  bundle: true,
  minifyWhitespace: true,
  minifySyntax: true,
  platform: 'node',
  format: 'esm',
  // A library's CommonJS entry would bring in a second copy of zod.
  mainFields: ['module', 'main'],
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // CommonJS libraries load Node's own modules with `require`.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
