import type {Unsubscribe} from '../../services/subscription';
import type {TaskContext} from '../store-types';

export function startPushTask(_context: TaskContext): Unsubscribe {
  return () => undefined;
}
