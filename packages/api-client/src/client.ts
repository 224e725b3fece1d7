import * as wire from '@sitecairn/contracts';
import type { AxiosRequestConfig, GenericAbortSignal } from 'axios';
import { type ConnectionOptions, createTransport, DEFAULT_TIMEOUT_MS } from './transport';

export interface CallOptions {
  signal?: GenericAbortSignal;
  /** Milliseconds; 0 leaves the deadline to the caller's signal. */
  timeout?: number;
}

/** Bytes in whatever form the host's HTTP layer sends without copying: a Buffer, a Blob, `{ base64 }`. */
export type RawBody = object;

export interface StatusQuery {
  since?: string;
  /** Seconds to wait for the first change. */
  wait?: number;
}

export interface RelayQuery {
  projectId?: string[];
  after?: string;
  /** Seconds to wait for the first item. */
  wait?: number;
}

export interface CloudFileQuery {
  projectId?: string;
  day?: string;
  after?: string;
}

/** Each call rejects with an `ApiError` or a `TransportError`. */
export interface ApiClient {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<wire.SignInReply>;
  signOut(call?: CallOptions): Promise<void>;
  getUser(call?: CallOptions): Promise<wire.User>;
  setConsent(change: wire.ConsentChange): Promise<wire.User>;
  deleteUser(call?: CallOptions): Promise<void>;

  listProjects(call?: CallOptions): Promise<wire.Project[]>;
  saveProject(id: string, name: string): Promise<wire.Project>;
  removeProject(id: string): Promise<void>;

  createUpload(record: wire.CaptureRecord, call?: CallOptions): Promise<wire.Upload>;
  getUpload(id: string, call?: CallOptions): Promise<wire.Upload>;
  putParts(id: string, firstPart: number, body: RawBody, call?: CallOptions): Promise<wire.Upload>;
  completeUpload(id: string, call?: CallOptions): Promise<wire.Upload>;
  deleteUpload(id: string, call?: CallOptions): Promise<void>;
  getStatusChanges(query: StatusQuery, call?: CallOptions): Promise<wire.StatusPage>;

  listRelay(query: RelayQuery, call?: CallOptions): Promise<wire.RelayPage>;
  confirmReceipt(key: string, sha256: string, call?: CallOptions): Promise<void>;
  /** Each counts by itself. If any is refused, this rejects with the first such refusal. */
  confirmReceipts(receipts: wire.KeyedReceipt[], call?: CallOptions): Promise<void>;

  requestBackup(
    captureId: string,
    record?: wire.CaptureRecord,
    call?: CallOptions,
  ): Promise<wire.BackupReply>;
  /** Gives back the space of a pending backup. A stored one is left alone. */
  cancelBackup(captureId: string, call?: CallOptions): Promise<void>;
  putThumbnail(captureId: string, jpeg: RawBody, call?: CallOptions): Promise<void>;
  listCloudFolders(): Promise<wire.CloudFolder[]>;
  listCloudFiles(query: CloudFileQuery): Promise<wire.CloudFilePage>;
  getCloudFile(captureId: string): Promise<wire.CloudFile>;
  deleteBackup(captureId: string, version?: string): Promise<void>;

  verifySubscription(receipt: wire.StoreReceipt): Promise<wire.User>;
  askAssistant(request: wire.AssistantRequest): Promise<wire.AssistantReply>;
  getCalendar(): Promise<wire.Calendar>;
}

function rawPut(url: string, data: RawBody, contentType: string): AxiosRequestConfig {
  return {
    method: 'PUT',
    url,
    data,
    headers: { 'Content-Type': contentType },
    transformRequest: (body: RawBody) => body,
  };
}

function longPoll(url: string, params: { wait?: number }): AxiosRequestConfig {
  return {
    url,
    params,
    paramsSerializer: { indexes: null },
    timeout: DEFAULT_TIMEOUT_MS + (params.wait ?? 0) * 1000,
  };
}

const post = (url: string, data?: unknown): AxiosRequestConfig => ({ method: 'POST', url, data });
const remove = (url: string): AxiosRequestConfig => ({ method: 'DELETE', url });

export function relayPath(key: string): string {
  return `/relay/${encodeURIComponent(key)}`;
}

export function createApiClient(options: ConnectionOptions): ApiClient {
  const { json, empty } = createTransport(options);
  const upload = (request: AxiosRequestConfig): Promise<wire.Upload> =>
    json(wire.uploadSchema, request);

  return {
    requestCode: (email) => empty(post('/auth/code', { email })),
    signIn: (email, code) => json(wire.signInReplySchema, post('/auth/signin', { email, code })),
    signOut: (call) => empty({ ...post('/auth/signout'), ...call }),
    getUser: (call) => json(wire.userSchema, { url: '/me', ...call }),
    setConsent: (data) => json(wire.userSchema, { method: 'PATCH', url: '/me', data }),
    deleteUser: (call) => empty({ ...remove('/me'), ...call }),

    listProjects: async (call) =>
      (await json(wire.projectListSchema, { url: '/projects', ...call })).projects,
    saveProject: (id, name) =>
      json(wire.projectSchema, { method: 'PUT', url: `/projects/${id}`, data: { name } }),
    removeProject: (id) => empty(remove(`/projects/${id}`)),

    createUpload: (record, call) => upload({ ...post('/uploads', record), ...call }),
    getUpload: (id, call) => upload({ url: `/uploads/${id}`, ...call }),
    putParts: (id, firstPart, body, call) =>
      upload({
        ...rawPut(`/uploads/${id}/parts/${firstPart}`, body, 'application/octet-stream'),
        ...call,
      }),
    completeUpload: (id, call) => upload({ ...post(`/uploads/${id}/complete`), ...call }),
    deleteUpload: (id, call) => empty({ ...remove(`/uploads/${id}`), ...call }),
    getStatusChanges: (query, call) =>
      json(wire.statusPageSchema, { ...longPoll('/captures', query), ...call }),

    listRelay: (query, call) =>
      json(wire.relayPageSchema, { ...longPoll('/relay', query), ...call }),
    confirmReceipt: (key, sha256, call) =>
      empty({ ...post(`${relayPath(key)}/received`, { sha256 }), ...call }),
    confirmReceipts: (receipts, call) =>
      empty({ ...post('/relay/received', { receipts }), ...call }),

    requestBackup: (captureId, record, call) =>
      json(wire.backupReplySchema, { ...post(`/backup/${captureId}`, record), ...call }),
    cancelBackup: (captureId, call) =>
      empty({ ...remove(`/backup/${captureId}/reservation`), ...call }),
    putThumbnail: (captureId, jpeg, call) =>
      empty({ ...rawPut(`/backup/${captureId}/thumbnail`, jpeg, 'image/jpeg'), ...call }),
    listCloudFolders: async () =>
      (await json(wire.cloudFolderListSchema, { url: '/backup/folders' })).folders,
    listCloudFiles: (params) => json(wire.cloudFilePageSchema, { url: '/backup', params }),
    getCloudFile: (captureId) => json(wire.cloudFileSchema, { url: `/backup/${captureId}` }),
    deleteBackup: (captureId, version) =>
      empty({ ...remove(`/backup/${captureId}`), params: { version } }),

    verifySubscription: (receipt) => json(wire.userSchema, post('/subscription/verify', receipt)),
    askAssistant: (request) =>
      json(wire.assistantReplySchema, post('/assistant/requests', request)),
    getCalendar: () => json(wire.calendarSchema, { url: '/calendar' }),
  };
}
