import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskStore } from '@sitecairn/api';
import { afterAll } from 'vitest';
import { behavesAsBlobStore } from './blob-store';

const directory = await mkdtemp(join(tmpdir(), 'sitecairn-blobs-'));
afterAll(() => rm(directory, { recursive: true }));

behavesAsBlobStore(createDiskStore(directory));
