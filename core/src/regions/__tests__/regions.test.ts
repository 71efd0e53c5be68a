import { ShortNumberInfo } from 'google-libphonenumber';
import { emergencyNumberFor } from '../emergencyNumber';
import { regionView } from '../regionView';
import views from '../regionViews.json';

test('every region gets a number that libphonenumber knows as an emergency number there', () => {
  const shortNumbers = ShortNumberInfo.getInstance();
  const known = Object.keys(views).filter((region) => shortNumbers.getExampleShortNumber(region) !== '');
  const wrong = known.filter((region) => !shortNumbers.isEmergencyNumber(emergencyNumberFor(region), region));
  expect(known.length).toBeGreaterThan(200);
  // It lists no emergency number at all for Guinea.
  expect(wrong).toEqual(['GN']);
});

test.each([
  ['US', '911'],
  ['gb', '999'],
  ['AU', '000'],
  ['DE', '112'],
  ['419', '112'],
  ['', '112'],
  [null, '112'],
])('region %j dials %s', (region, number) => {
  expect(emergencyNumberFor(region)).toBe(number);
});

test('a region centres the map on itself, and an unknown one on the world', () => {
  expect(regionView('DE')).toMatchObject({ lat: 51, lng: 9 });
  expect(regionView('419').zoom).toBe(2);
});
