import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, createServer, mergeConfig, preview } from 'vite';
import { viteConfig } from './viteConfig';
import { loopbackHost } from './httpServer';

interface PreviewOptions {
  port: number;
  apiUrl: string;
  controlUrl: string;
}

function createServerOptions({ port, apiUrl, controlUrl }: PreviewOptions) {
  const forwardTo = (target: string) => ({
    target,
    rewrite: (path: string) => path.replace(/^\/\w+/, ''),
  });
  const proxy = { '/api/': forwardTo(apiUrl), '/control/': forwardTo(controlUrl) };
  return { host: loopbackHost, port, strictPort: true, proxy };
}

/** Serves the preview from its sources, with hot reloading. */
export async function startLivePreview(options: PreviewOptions) {
  const server = await createServer({ ...viteConfig, server: createServerOptions(options) });
  await server.listen();
  return { url: `http://${loopbackHost}:${options.port}`, stop: () => server.close() };
}

/** Serves a bundle, which loads far faster. It keeps React's development warnings. */
export async function startBuiltPreview(options: PreviewOptions) {
  const outDir = await mkdtemp(join(tmpdir(), 'ringnote-preview-'));
  const config = mergeConfig(viteConfig, { build: { outDir } });
  process.env.NODE_ENV = 'development';
  await build(config);
  const server = await preview({ ...config, preview: createServerOptions(options) });

  return {
    url: `http://${loopbackHost}:${options.port}`,
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
