import {
  createFactorTracker,
  findLimitingFactor,
  updateFactorTracker,
} from '../../../src/domain/session/limitingFactor';
import { buildSample } from '../../support/buildSample';

const LIMITS = {
  powerLimitKw: 200,
  adapterMaxKw: 200,
  chargerMaxA: 500,
  chargerMaxKw: 350,
};

describe('findLimitingFactor at 400 V and 250 A', () => {
  test.each([
    [{}, { source: 'car' }],
    [{ chargerMaxA: 250 }, { source: 'charger', limitA: 250 }],
    [{ chargerMaxKw: 102 }, { source: 'charger', limitKw: 102 }],
    [{ powerLimitKw: 100 }, { source: 'powerLimit', limitKw: 100 }],
    [
      { powerLimitKw: 100, adapterMaxKw: 100 },
      { source: 'adapter', limitKw: 100 },
    ],
  ])('with a request of 250 A and limits %j finds %j', (limits, expected) => {
    const sample = buildSample({ aReq: 250 });

    expect(findLimitingFactor(sample, { ...LIMITS, ...limits })).toMatchObject(
      expected,
    );
  });

  test.each([
    ['the current is below the request and every limit', { aReq: 300 }],
    ['the request is unknown', { aReq: null }],
    ['no current flows', { a: 0, aReq: 1 }],
    ['the session is not charging', { aReq: 250, state: 'stopping' }],
  ])('finds nothing when %s', (_, fields) => {
    expect(findLimitingFactor(buildSample(fields), LIMITS)).toBeNull();
  });
});

describe('updateFactorTracker', () => {
  /** One sample a second; an `undefined` source is a second without a sample. */
  function trackSources(...sourceLists) {
    const tracker = sourceLists.flat().reduce((previous, source, index) => {
      return source === undefined
        ? previous
        : updateFactorTracker(previous, source && { source }, index * 1000);
    }, createFactorTracker());
    return tracker.factor?.source ?? null;
  }

  function repeatSource(source, count) {
    return Array(count).fill(source);
  }

  const AGREED_CAR = repeatSource('car', 11);

  test('shows nothing before 10 s of agreement', () => {
    expect(trackSources(repeatSource('car', 10))).toBeNull();
  });

  test('keeps the factor while another has agreed for less than 10 s', () => {
    expect(trackSources(AGREED_CAR, repeatSource('charger', 10))).toBe('car');
  });

  test('changes the factor after 10 s of agreement', () => {
    expect(trackSources(AGREED_CAR, repeatSource('charger', 11))).toBe(
      'charger',
    );
  });

  test('drops a factor that alternating candidates no longer confirm', () => {
    const alternating = Array(6).fill(['charger', null]).flat();

    expect(trackSources(AGREED_CAR, alternating)).toBeNull();
  });

  test('does not count a gap as agreement', () => {
    expect(trackSources('car', repeatSource(undefined, 20), 'car')).toBeNull();
  });
});
