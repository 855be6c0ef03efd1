import { z } from 'zod';
import { GENDERS, REGION_CODES } from '../../contract/choices.js';
import { MAX_PROFILE_PHOTOS, TEXT_RULES } from '../../contract/limits.js';
import { presentMe } from '../members/me.js';
import { meShape } from '../members/shapes.js';
import { pageQuery } from '../platform/paging.js';
import { distinctIds, idParams, optionalParam, text } from '../platform/schemas.js';
import { pageOf } from '../platform/shapes.js';
import { listCards, readProfile } from './browsing.js';
import { saveProfile, screenProfile } from './editing.js';
import { cardShape, profileShape } from './shapes.js';

const gender = z.string().trim().toLowerCase().pipe(z.enum(GENDERS));
const regionCode = z.string().trim().toUpperCase().pipe(z.enum(REGION_CODES));

export const routes = [
  {
    method: 'PUT',
    url: '/me/profile',
    summary: "Set up or edit the caller's profile",
    access: 'session',
    body: z.object({
      nickname: text(TEXT_RULES.nickname),
      gender,
      regionCode,
      statusMessage: text(TEXT_RULES.statusMessage).default(''),
      photoIds: distinctIds(1, MAX_PROFILE_PHOTOS),
    }),
    reply: meShape,
    async handle(ctx, { me, body }) {
      screenProfile(me, body);
      return presentMe(ctx, await saveProfile(ctx, me.id, body));
    },
  },
  {
    method: 'GET',
    url: '/profiles',
    summary: 'Cards by region and gender, newest first; free of charge',
    rate: ['listPage', 'listPageDaily'],
    query: pageQuery.extend({ region: optionalParam(regionCode), gender: optionalParam(gender) }),
    reply: pageOf(cardShape),
    handle: (ctx, { me, query }) => listCards(ctx, me, query),
  },
  {
    method: 'GET',
    url: '/profiles/:id',
    summary: 'One profile',
    params: idParams,
    reply: profileShape,
    handle: (ctx, { me, params }) => readProfile(ctx, me, params.id),
  },
];
