import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { RouteParams } from './routes';

type Route = {
  [Name in keyof RouteParams]: { key?: string; name: Name; params: RouteParams[Name] };
}[keyof RouteParams];

/** Builds an action that leaves only Projects and `routes` on the stack, ending a flow. */
export function buildResetAction(...routes: Route[]): NavigationAction {
  return CommonActions.reset({ index: routes.length, routes: [{ name: 'Projects' }, ...routes] });
}
