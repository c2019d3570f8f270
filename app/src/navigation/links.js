import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SERVER_URL } from '../config/server';
import { AUDIENCES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

function configFor(audience) {
  const { tabs, stack } = AUDIENCES[audience];
  return {
    path: 'app',
    // A screen opened by a link has the first one under it, so there is always a way back.
    initialRouteName: tabs ? 'Tabs' : stack[0].name,
    screens: { ...(tabs && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
  };
}

const stateFor = (audience, path) => getStateFromPath(path, configFor(audience));

const ROLES = Object.keys(AUDIENCES).filter((audience) => AUDIENCES[audience].tabs);
const leadsPastTabs = (path) => ROLES.some((role) => stateFor(role, path)?.routes.length > 1);

/** A link that was opened before sign-in, and waits for the screens that it leads to. */
let keptLink = null;

export const linkingFor = (audience) => ({
  prefixes: [createURL('/'), SERVER_URL],
  config: configFor(audience),
  getStateFromPath(path, config) {
    if (!ROLES.includes(audience) && leadsPastTabs(path)) keptLink = path;
    return getStateFromPath(path, config);
  },
});

let lastAudience = null;

/**
 * Where the screens of an audience open, when not at their first: a new driver at the profile, and
 * whoever has just signed in at the kept link or else the invitation, which outlasts a restart.
 */
export function openingState(audience, inviteCode) {
  const before = lastAudience;
  lastAudience = audience;
  if (!ROLES.includes(audience)) return undefined;

  const invitation = before && inviteCode && `/app/invite/${encodeURIComponent(inviteCode)}`;
  const isNewDriver = audience === 'driver' && before === 'newcomer';
  const path = isNewDriver ? '/app/profile' : (keptLink ?? invitation);
  keptLink = null;
  return path ? stateFor(audience, path) : undefined;
}
