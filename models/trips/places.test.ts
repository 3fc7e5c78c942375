import {buildTrip} from '../../__tests__/support/record-builders';
import {getBoatPlaces, suggestPlaces} from './places';

describe('getBoatPlaces', () => {
  it('departs from the last destination', () => {
    expect(
      getBoatPlaces([buildTrip({toName: 'Marstal'})], 'Laboe').departure,
    ).toBe('Marstal');
  });

  it('departs from the home port when the last trip has no destination', () => {
    expect(getBoatPlaces([buildTrip({toName: null})], 'Laboe').departure).toBe(
      'Laboe',
    );
  });

  it('lists each place once, the most recent first', () => {
    const trips = [
      buildTrip({fromName: 'Marstal', toName: 'Kiel'}),
      buildTrip({fromName: 'Sønderborg', toName: 'Marstal'}),
    ];

    expect(getBoatPlaces(trips, 'Laboe').recentPlaces).toEqual([
      'Marstal',
      'Kiel',
      'Sønderborg',
      'Laboe',
    ]);
  });
});

describe('suggestPlaces', () => {
  it('matches without case or accents', () => {
    expect(suggestPlaces(['Kiel', 'Sønderborg'], 'sond')).toEqual([
      'Sønderborg',
    ]);
  });

  it('suggests nothing once the text names a place', () => {
    expect(suggestPlaces(['Kiel', 'Kiel-Holtenau'], 'Kiel')).toEqual([]);
  });
});
