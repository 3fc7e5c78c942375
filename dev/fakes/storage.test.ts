import {createFakeServices} from '.';

it('writes no entry when one value exceeds 2 MB in UTF-8', async () => {
  const {openStorage, storage} = createFakeServices();

  const write = openStorage('account').setMany({
    small: 'a',
    large: 'ø'.repeat(1024 * 1024 + 1),
  });

  await expect(write).rejects.toThrow('above 2 MB');
  expect(storage.getSnapshot()).toEqual({});
});

it('rejects 999 keys', async () => {
  const {openStorage} = createFakeServices();
  const keys = Array.from({length: 999}, (_, index) => `key-${index}`);

  await expect(openStorage('account').getMany(keys)).rejects.toThrow(
    '999 keys',
  );
});
