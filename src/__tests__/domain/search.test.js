import network from '../../data/network.generated.json';
import { buildSearchIndex, searchStations } from '../../domain/search';

function searchNames(query, { lineId = null, stations = network.stations } = {}) {
  return searchStations(buildSearchIndex(stations), { query, lineId }).map(({ name }) => name);
}

test.each([
  ['lenfant', "L'Enfant Plaza"],
  ['l’enfant', "L'Enfant Plaza"],
  ['l enfant', "L'Enfant Plaza"],
  [' FOGGY ', 'Foggy Bottom-GWU'],
  ['mount vernon', 'Mt Vernon Sq'],
  ['mt. vernon square', 'Mt Vernon Sq'],
  ['branch avenue', 'Branch Av'],
  ['branch ave', 'Branch Av'],
  ['dca', 'Ronald Reagan Washington National Airport'],
  ['iad', 'Washington Dulles International Airport'],
  ['courthouse', 'Court House'],
  ['chinatown', 'Gallery Place'],
  ['convention cen', 'Mt Vernon Sq'],
  ['Dúpont', 'Dupont Circle'],
  ['osslyn', 'Rosslyn'],
  ['street king', 'King St-Old Town'],
])('"%s" finds only %s', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test('a query without accents finds a name that has them', () => {
  expect(searchNames('cafe', { stations: [{ name: 'Café Sq' }] })).toEqual(['Café Sq']);
});

test('a blank query finds every station', () => {
  expect(searchNames('  ')).toHaveLength(98);
});

test.each(['[a-z]*', 'constructor', '東京'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('a line restricts the matches', () => {
  expect(searchNames('farragut', { lineId: 'BLUE' })).toEqual(['Farragut West']);
});
