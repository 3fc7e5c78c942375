import type {NativeViews} from '../../services/native-views';
import {
  createHeadlessServices,
  type FakeServicesOptions,
  type HeadlessServices,
} from './headless-services';
import {createFakeViews} from './views';

export {buildFileBytes} from './file-content';
export {createFakeServer, type FakeServer} from './server';

export interface FakeServices extends HeadlessServices {
  views: NativeViews;
}

export function createFakeServices(
  options?: FakeServicesOptions,
): FakeServices {
  const services = createHeadlessServices(options);
  return {...services, views: createFakeViews(services.fileStorage)};
}
