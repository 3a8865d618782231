import './build';

await import(new URL('../server/dist/cli.js', import.meta.url).href);
