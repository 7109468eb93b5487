import { expect, type Page } from '@playwright/test';
import type { Network } from './network';

/** What a rider does with the app as a whole. */
export class App {
  constructor(
    private page: Page,
    private network: Network,
  ) {}

  /**
   * Opens the app for the first time, downloads the schedule and any street map,
   * and shows `path`. With `streets` false, it unticks the street map.
   */
  async install(path = '/', { streets = true } = {}) {
    const download = this.page.getByRole('button', {
      name: 'Download schedule database',
    });
    await this.page.goto(path);
    const index = await fetch(`${this.network.url}/maps/meta`);
    if ((await index.json()).streets) {
      await this.page.getByRole('checkbox').setChecked(streets);
    }
    await download.click();
    await expect(this.page.getByTestId('first-run')).toBeHidden();
    await expect
      .poll(() =>
        this.page.evaluate(() => localStorage['settings/map-assets'] ?? ''),
      )
      .not.toContain('"streetsWanted":true');
  }

  /** Waits until the browser has stored the app itself. */
  async cached() {
    await this.page.evaluate(() =>
      navigator.serviceWorker.ready.then(() => {}),
    );
  }

  /** Cuts the network, and then reloads the page or opens `path`. */
  async goOffline(path?: string) {
    await this.cached();
    await this.setOnline(false);
    await (path ? this.page.goto(path) : this.page.reload());
  }

  /** Installs the schedule, then opens `path` with no network. */
  async openOffline(path = '/') {
    await this.install();
    await this.goOffline(path);
  }

  /** Tells the app that it has come back to the front. */
  async resume() {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  async setOnline(online: boolean) {
    this.network.up = online;
    await this.page.context().setOffline(!online);
  }
}
