import { CATALOG, searchCatalog } from '../catalog';

test.each([
  ['semaglutide', 'injection', 'weekly', 'mg', ['Ozempic', 'Wegovy', 'Wegovy HD']],
  ['semaglutide', 'oral', 'daily', 'mg', ['Rybelsus', 'Wegovy tablets', 'Ozempic tablets']],
  ['tirzepatide', 'injection', 'weekly', 'mg', ['Mounjaro', 'Zepbound']],
  ['orforglipron', 'oral', 'daily', 'mg', ['Foundayo']],
  ['dulaglutide', 'injection', 'weekly', 'mg', ['Trulicity']],
  ['liraglutide', 'injection', 'daily', 'mg', ['Victoza', 'Saxenda']],
  ['exenatide', 'injection', 'weekly', 'mg', ['Bydureon BCise']],
  ['lixisenatide', 'injection', 'daily', 'mcg', ['Adlyxin', 'Lyxumia']],
])('%s, %s, %s, in %s is listed as %j', (ingredient, route, frequency, unit, names) => {
  const products = searchCatalog(ingredient).filter((product) => product.route === route);
  expect(products).toMatchObject(names.map((name) => ({ name, frequency, unit })));
});

test('the list holds no number that could suggest a dose', () => {
  expect(JSON.stringify(CATALOG)).not.toMatch(/\d/);
});

test('search matches every word in any case and order', () => {
  expect(searchCatalog(' TAB weg')).toMatchObject([{ id: 'wegovyTablets' }]);
});
