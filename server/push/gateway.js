import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { readSettings } from '../platform/config.js';
import { OperatorError } from '../platform/errors.js';
import { dropDevice, findDevices } from './devices.js';
import { createLocalGateway } from './localGateway.js';

// PUSH_GATEWAY names a module whose default export makes the PushGateway. It is given:
//
//   log
//   listDevices(userId)    the member's devices, each { token, platform, language }
//   dropDevice(token)      forgets a token that the vendor calls dead
//
// and gives an object whose functions may be asynchronous, and may fail:
//
//   register({ userId, token, platform, language })
//   send(userId, payload, devices)   once for each language, with the devices that use it
//   close()                          optional, when the server stops

const SETTINGS = z.object({ PUSH_GATEWAY: z.string().optional() });

const createSlot = () => ({ gateway: null });

async function makeGateway(ctx, path) {
  const create = path ? (await import(pathToFileURL(path).href)).default : createLocalGateway;
  if (typeof create !== 'function') throw new Error('its default export is no function');
  const gateway = await create({
    log: ctx.log,
    listDevices: async (userId) => (await findDevices(ctx, [userId])).get(userId),
    dropDevice: (token) => dropDevice(ctx, token),
  });
  const missing = ['register', 'send'].find((name) => typeof gateway?.[name] !== 'function');
  if (missing) throw new Error(`its gateway has no function "${missing}"`);
  return gateway;
}

/** Only a listening server has a gateway, so seeding and the operator's commands push nothing. */
export async function attachGateway(ctx, http) {
  const { PUSH_GATEWAY: path } = readSettings(SETTINGS, ctx.config.env);
  ctx.instance(createSlot).gateway = await makeGateway(ctx, path).catch((error) => {
    throw new OperatorError(`PUSH_GATEWAY (${path}) cannot be used: ${error.message}`);
  });
  http.addHook('onClose', () => callGateway(ctx, (gateway) => gateway.close?.()));
}

export const hasGateway = (ctx) => ctx.instance(createSlot).gateway !== null;

/** Whatever the gateway does, the request or message has succeeded. */
export async function callGateway(ctx, call) {
  try {
    await call(ctx.instance(createSlot).gateway);
  } catch (error) {
    ctx.log.warn({ err: error }, 'the push gateway failed');
  }
}
