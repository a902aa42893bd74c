import type { Page } from '@playwright/test';

import type { Settings } from '@/models/settings';

import {
  DEVICE_STORAGE_KEY,
  type DeviceEvent,
  type DeviceState,
  type Fault,
} from '../../dev/device/deviceState';
import type { PreviewControls } from '../../dev/previewControls';
import type { DraftSample, StripSample } from '../../dev/samples/sampleTypes';

export interface LaunchOptions {
  /** The route that the app launches at, instead of the Camera. */
  deepLink?: string;
  /** A route to open on top of the Camera, after the data is seeded. */
  path?: string;
  /** In effect from launch. Faults do not affect seeding. */
  device?: Partial<DeviceState>;
  settings?: Partial<Settings>;
  /** A count, or overrides for each strip. The ids are `sample-1` (the newest), `sample-2`, and so on. */
  strips?: number | StripSample[];
  draft?: DraftSample;
}

/** Metro compiles the bundle during the first request. */
const LAUNCH_TIMEOUT_MS = 90_000;

/** Launches the preview, and controls the simulated phone around the app. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  async launch(options: LaunchOptions = {}): Promise<void> {
    const { deepLink = '/', path, device, settings, strips, draft } = options;
    const state = { cameraSource: 'scene', ...device };
    await this.page.addInitScript(
      ({ key, value }) => {
        // The script also runs on a restart, which keeps the current state.
        if (!sessionStorage.getItem(key)) sessionStorage.setItem(key, value);
      },
      { key: DEVICE_STORAGE_KEY, value: JSON.stringify({ state, version: 0 }) },
    );
    await this.loadPage(deepLink);
    if (settings) await this.updateSettings(settings);
    if (strips) await this.callControl('seedStrips', strips);
    if (draft) await this.callControl('seedDraft', draft);
    if (path) {
      await this.navigate(path);
      // The router updates the address after it has rendered the screen.
      await this.page.waitForURL((url) => url.pathname === path.split('?')[0]);
    }
  }

  /** Ends the process and launches the app again at `path`, as a deep link does. */
  async restart(path = '/'): Promise<void> {
    await this.callControl('flushStorage');
    await this.loadPage(path);
  }

  navigate(path: string): Promise<void> {
    return this.callControl('navigate', path);
  }

  updateSettings(patch: Partial<Settings>): Promise<void> {
    return this.callControl('updateSettings', patch);
  }

  setDevice(patch: Partial<DeviceState>): Promise<void> {
    return this.callControl('setDevice', patch);
  }

  addFault(fault: Fault): Promise<void> {
    return this.callControl('addFault', fault);
  }

  /** Also resumes the stalled operations. */
  clearFaults(): Promise<void> {
    return this.setDevice({ faults: [] });
  }

  /** Returns the events of one type since launch, oldest first. */
  async getEvents(type: DeviceEvent['type']): Promise<DeviceEvent[]> {
    const events = await this.callControl('getEvents');
    return events.filter((event) => event.type === type);
  }

  async readFile(path: string): Promise<Buffer> {
    return Buffer.from(await this.callControl('readFile', path));
  }

  /** Calls any function of `PreviewControls` in the page. */
  callControl<Name extends keyof PreviewControls>(
    name: Name,
    ...controlArguments: Parameters<PreviewControls[Name]>
  ): Promise<Awaited<ReturnType<PreviewControls[Name]>>> {
    return this.page.evaluate(
      `window.previewControls.${name}(...${JSON.stringify(controlArguments)})`,
    );
  }

  private async loadPage(path: string): Promise<void> {
    const timeout = LAUNCH_TIMEOUT_MS;
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse(
        (response) => response.request().resourceType() === 'script',
        { timeout },
      ),
      this.page.goto(path, { timeout }),
    ]);
    if (bundleResponse.status() >= 400) {
      throw new Error(
        `The bundle failed with status ${bundleResponse.status()}; see Metro's output`,
      );
    }
    // Every screen has a button, and the first screen renders once storage is initialised.
    await this.page.getByRole('button').first().waitFor({ timeout });
  }
}
