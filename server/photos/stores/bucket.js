import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { SECOND } from '../../platform/limits.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND;
// The second is for HEAD, whose answer has no body to give a code.
const NO_SUCH_OBJECT = ['NoSuchKey', 'NotFound'];

async function createClient({ endpoint, region, accessKey, secretKey }) {
  // Loaded here, since it would add a fifth of a second to every start without a bucket.
  const { Client } = await import('minio');
  const useSSL = endpoint.protocol === 'https:';
  const { request } = useSSL ? https : http;
  return new Client({
    endPoint: endpoint.hostname.replace(/^\[|\]$/g, ''),
    port: Number(endpoint.port),
    useSSL,
    region,
    accessKey,
    secretKey,
    // The client has no deadline of its own, and its retries print to the console.
    transport: {
      request: (options, onResponse) =>
        request({ ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }, onResponse),
    },
    retryOptions: { disableRetry: true },
  });
}

/** `place` is s3://BUCKET/PREFIX. */
export function createBucketStore(settings, place) {
  const { hostname: bucket, pathname } = new URL(place);
  const prefix = `${pathname}/`.replace(/\/+/g, '/').slice(1);
  let client;
  const connect = () => (client ??= createClient(settings));

  // With the code of a failed disk, so that members are told to try again.
  function outage(error) {
    const reason = error.name === 'AbortError' ? 'no answer in time' : error.message || error.code;
    const message = `Cannot use ${place} at ${settings.endpoint.host} (S3_ENDPOINT): ${reason}`;
    return Object.assign(new Error(message), { code: 'EIO' });
  }

  /** Every request here is safe to repeat, and a store may drop one now and then. */
  async function send(request, { ifAbsent, isRetry = false } = {}) {
    try {
      return await request(await connect());
    } catch (error) {
      if (ifAbsent !== undefined && NO_SUCH_OBJECT.includes(error.code)) return ifAbsent;
      if (isRetry || error.name === 'AbortError') throw outage(error);
      return send(request, { ifAbsent, isRetry: true });
    }
  }

  return {
    place,
    locate: (key) => `s3://${bucket}/${prefix}${key}`,
    read: (key) =>
      send((s3) => s3.getObject(bucket, prefix + key).then(buffer), { ifAbsent: null }),
    has: (key) =>
      send((s3) => s3.statObject(bucket, prefix + key).then(Boolean), { ifAbsent: false }),
    write: (key, bytes) => send((s3) => s3.putObject(bucket, prefix + key, Buffer.from(bytes))),
    remove: (key) => send((s3) => s3.removeObject(bucket, prefix + key), { ifAbsent: null }),
    async *keys() {
      try {
        const objects = (await connect()).listObjectsV2(bucket, prefix, true);
        for await (const { name } of objects) {
          // Some stores list an empty folder as an object.
          if (!name.endsWith('/')) yield name.slice(prefix.length);
        }
      } catch (error) {
        throw outage(error);
      }
    },
  };
}
