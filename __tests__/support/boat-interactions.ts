import {pressButton} from './interactions';

/** Starts on Home. */
export async function openBoatDetail(name = 'Sea Lark') {
  await pressButton('Boats');
  await pressButton(new RegExp(`^${name}`));
}
