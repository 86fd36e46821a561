import {groupByDepartment} from './directory';

test('groups by department name, with no department last', () => {
  const colleagues = [
    {name: 'Omar'},
    {name: 'Mei', departmentName: 'Sales'},
    {name: 'Lena', departmentName: 'finance'},
  ];

  expect(groupByDepartment(colleagues).map(({title}) => title)).toEqual([
    'finance · 1',
    'Sales · 1',
    'No department · 1',
  ]);
});
