import { createS3Store } from '@sitecairn/api';

function required(name: string) {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is missing: the cluster tests need a bucket to write to.`);
  return value;
}

export const s3Settings = {
  S3_URL: required('S3_URL'),
  S3_REGION: required('S3_REGION'),
  S3_ACCESS_KEY_ID: required('S3_ACCESS_KEY_ID'),
  S3_SECRET_ACCESS_KEY: required('S3_SECRET_ACCESS_KEY'),
};

export function s3Store(changes: Partial<Parameters<typeof createS3Store>[0]> = {}) {
  return createS3Store({
    url: s3Settings.S3_URL,
    region: s3Settings.S3_REGION,
    accessKeyId: s3Settings.S3_ACCESS_KEY_ID,
    secretAccessKey: s3Settings.S3_SECRET_ACCESS_KEY,
    ...changes,
  });
}
