import type {FakeServices} from '../fakes';

declare global {
  interface Window {
    /** The running app's services with their controls. Set just before the app renders. */
    hullkeepPreview: FakeServices;
    /** A Playwright init script sets this to change the services before the app renders. */
    hullkeepBeforeLaunch?: (services: FakeServices) => void | Promise<void>;
  }
}
