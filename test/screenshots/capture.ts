import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../browser/launchBrowser';
import { buildServer, TestServer } from '../support/TestServer';
import { launchSceneApp } from './launchSceneApp';
import { startPreview } from './preview';
import type { SceneApp, Scenes } from './scene';

const SCENE_DIRECTORY = path.resolve('test/screenshots/scenes');
const OUTPUT_DIRECTORY = path.resolve('screenshots');
/** Scenes spend most of their time waiting for the page to settle. */
const CONCURRENT_SCENE_COUNT = 3;

async function loadScenes(filter: string) {
  const scenesByFile = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map(async (fileName) => {
      const area = path.parse(fileName).name;
      const { scenes = {} }: { scenes?: Scenes } = await import(
        path.join(SCENE_DIRECTORY, fileName)
      );
      return Object.entries(scenes).map(([name, run]) => ({ area, name, run }));
    }),
  );
  return scenesByFile.flat().filter(({ area, name }) => `${area}/${name}`.includes(filter));
}

type Scene = Awaited<ReturnType<typeof loadScenes>>[number];

async function runScene(browser: Browser, previewUrl: string, { area, name, run }: Scene) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, area);
  const apps: SceneApp[] = [];
  let server: TestServer | undefined;
  try {
    await run({
      async startServer() {
        buildServer();
        server = await TestServer.start();
        return server;
      },
      async launch(options) {
        const environment = { browser, previewUrl, apiUrl: server?.apiUrl, outputDirectory };
        const app = await launchSceneApp(environment, options);
        apps.push(app);
        return app;
      },
    });
    console.log(`captured ${area}/${name}`);
  } catch (error) {
    const failurePath = path.join(OUTPUT_DIRECTORY, 'failures', `${area}-${name}.png`);
    await apps.at(-1)?.page.screenshot({ path: failurePath });
    console.error(`FAILED ${area}/${name} (see ${failurePath})`, error);
    process.exitCode = 1;
  } finally {
    await Promise.all(apps.map((app) => app.page.context().close()));
    await server?.stop();
  }
}

async function captureScreenshots(filter = ''): Promise<void> {
  const scenes = await loadScenes(filter);
  if (scenes.length === 0) {
    throw new Error(`no scene's area/name contains "${filter}"`);
  }
  const preview = await startPreview();
  const browser = await launchBrowser();
  const pendingScenes = scenes.values();
  await Promise.all(
    Array.from({ length: CONCURRENT_SCENE_COUNT }, async () => {
      for (const scene of pendingScenes) {
        await runScene(browser, preview.url, scene);
      }
    }),
  );
  await browser.close();
  preview.stop();
}

void captureScreenshots(process.argv[2]);
