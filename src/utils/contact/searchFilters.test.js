import {buildSearchParams, createPeriod} from './searchFilters';

test('a chosen range covers the whole of its last day', () => {
  const period = createPeriod({
    start: new Date(2027, 0, 4),
    end: new Date(2027, 0, 8),
  });

  expect(buildSearchParams({query: 'invoice', period})).toMatchObject({
    since: new Date(2027, 0, 4).toISOString(),
    until: new Date(2027, 0, 9).toISOString(),
  });
});
