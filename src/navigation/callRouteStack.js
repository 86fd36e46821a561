const RINGING_ROUTE = 'Ringing';
const IN_CALL_ROUTE = 'InCall';
const ONGOING_CALL_ROUTES = [IN_CALL_ROUTE, 'CallTransfer', 'CallInvite'];

/** Only these screens may show over the phone's lock screen. */
export const LOCK_SCREEN_ROUTES = [RINGING_ROUTE, IN_CALL_ROUTE];

const getRoute = (routes, name) =>
  routes.find(route => route.name === name) ?? {name};

const omitRoutes = (routes, names) =>
  routes.filter(route => !names.includes(route.name));

/** Puts the ringing screen on top of routes, or takes it out. */
export const applyRingingRoute = (routes, isRinging) => [
  ...omitRoutes(routes, [RINGING_ROUTE]),
  ...(isRinging ? [getRoute(routes, RINGING_ROUTE)] : []),
];

/** Puts the in-call screen on top of routes, below a ringing screen, or takes a call's screens out. */
export const applyInCallRoute = (routes, hasOngoingCall) => [
  ...omitRoutes(routes, [...ONGOING_CALL_ROUTES, RINGING_ROUTE]),
  ...(hasOngoingCall ? [getRoute(routes, IN_CALL_ROUTE)] : []),
  ...routes.filter(route => route.name === RINGING_ROUTE),
];
