import type {Unsubscribe} from '../../services/subscription';
import type {TaskContext} from '../store-types';

export function startFilesTask(_context: TaskContext): Unsubscribe {
  return () => undefined;
}
