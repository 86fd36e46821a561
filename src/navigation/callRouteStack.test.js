import {applyInCallRoute, applyRingingRoute} from './callRouteStack';

const createRoutes = (...names) => names.map(name => ({name}));

test('keeps a ringing screen above the in-call screen', () => {
  expect(applyInCallRoute(createRoutes('Tabs', 'Ringing'), true)).toEqual(
    createRoutes('Tabs', 'InCall', 'Ringing'),
  );
});

test('removes every screen of a call that has ended', () => {
  expect(
    applyInCallRoute(
      createRoutes('Tabs', 'Thread', 'InCall', 'CallTransfer'),
      false,
    ),
  ).toEqual(createRoutes('Tabs', 'Thread'));
});

test('removes the ringing screen from below another screen', () => {
  expect(
    applyRingingRoute(createRoutes('Tabs', 'Ringing', 'Thread'), false),
  ).toEqual(createRoutes('Tabs', 'Thread'));
});
