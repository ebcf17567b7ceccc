import express from 'express';
import { startScratchBackend } from '../backend/index.js';
import { listenOnLoopback } from '../backend/listen.js';
import { runExpo } from '../commands/processes.js';
import { seedBackend } from '../seed/index.js';
import { launchChromium } from './chromium.js';

async function buildPreview() {
  const options = { stdio: ['ignore', 'ignore', 'inherit'] };
  const exitCode = await runExpo('dev', ['export', '--platform', 'web', '--no-minify'], options);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}

/** Builds and serves the dev entry, with a seeded scratch backend and a browser. */
export async function startPreview({ skipsBuild } = {}) {
  if (!skipsBuild) await buildPreview();
  const site = await listenOnLoopback(express().use(express.static('dev/dist')));
  const backend = await startScratchBackend();
  const browser = await launchChromium();

  async function stop() {
    await browser.close();
    await site.stop();
    await backend.stop();
  }

  try {
    return { url: site.url, backend, browser, seed: await seedBackend(backend), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
