import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { SERVER_URL } from '../config/server';
import { linkKept } from '../store/entrance';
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

/** The part of a link from "/app" on, whether it is a web address or has the app's own scheme. */
const pathOf = (url) => /\/app(?=$|[/?#])[^#]*/.exec(url)?.[0];

/** The path of the link that started the app, if one did. A page always has one. */
export const launchPath = () => Linking.getInitialURL().then(pathOf, () => undefined);

/** The screens that a path opens for an audience, if it leads to any of theirs. */
export const stateFor = (audience, path) =>
  path ? getStateFromPath(path, configFor(audience)) : undefined;

export const firstState = (audience) => ({
  routes: [{ name: configFor(audience).initialRouteName }],
});

const ROLES = Object.keys(AUDIENCES).filter((audience) => AUDIENCES[audience].tabs);

export const isRole = (audience) => ROLES.includes(audience);

const needsRole = (path) =>
  !/^\/app\/?(\?|$)/.test(path) && ROLES.some((role) => stateFor(role, path));

/** Where a visitor waits with a kept link: at an invitation itself, and for the rest at Sign in. */
export const waitingPath = (link) => (stateFor('visitor', link) ? link : '/app/sign-in');

/** The path to show for a link. One that must wait for sign-in, or for a role, is kept. */
export function receiveLink(dispatch, audience, path) {
  if (isRole(audience) || !needsRole(path)) return path;
  dispatch(linkKept(path));
  return waitingPath(path);
}

export const linkingFor = (dispatch, audience) => ({
  prefixes: [SERVER_URL],
  config: configFor(audience),
  // The container would follow the launch link whenever it mounts, so `opening.js` reads it.
  getInitialURL: () => null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const path = pathOf(url);
      if (path) listener(SERVER_URL + receiveLink(dispatch, audience, path));
    });
    return () => subscription?.remove();
  },
});
