// react-native-fs on a temporary directory, with the stricter platform's behaviour.
import {constants, existsSync, mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

const rootDirectory = mkdtempSync(`${tmpdir()}/hullkeep-`);

export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const DocumentDirectoryPath = `${rootDirectory}/Documents`;

beforeEach(async () => {
  await mkdir(CachesDirectoryPath);
  await mkdir(DocumentDirectoryPath);
});

afterEach(() => unlink(rootDirectory));

export const getFSInfo = jest.fn(async () => ({freeSpace: 1_000_000_000}));

export const copyFile = jest.fn((source: string, destination: string) =>
  fs.copyFile(source, destination, constants.COPYFILE_EXCL),
);

export const {readFile, stat, writeFile} = fs;

export async function exists(path: string) {
  return existsSync(path);
}

export function mkdir(path: string) {
  return fs.mkdir(path, {recursive: true});
}

export async function moveFile(source: string, destination: string) {
  await fs.copyFile(source, destination, constants.COPYFILE_EXCL);
  await fs.rm(source);
}

export async function read(path: string, byteCount: number) {
  const bytes = await fs.readFile(path);
  if (bytes.length === 0) {
    throw new Error(`Cannot read the empty file ${path}`);
  }
  return bytes.toString('latin1', 0, byteCount);
}

export function readDir(path: string) {
  return fs.readdir(path, {withFileTypes: true});
}

export function unlink(path: string) {
  return fs.rm(path, {recursive: true});
}
