import {
  describeProgress,
  explainStoredSession,
} from '../../../src/domain/history/sessionOutcome';
import { explainSessionEnd } from '../../../src/domain/session/endExplanations';
import { SHORT_ENTRY, summarizeEntry } from '../../support/historySupport';

test.each([
  { endReason: 'user' },
  { endReason: 'adapterButton' },
  { endReason: 'car' },
  { endReason: 'charger' },
  { endReason: 'fault' },
  { endReason: 'fault', faultCode: 'overTemperature' },
  { endReason: 'fault', faultCode: 'futureCode' },
])('explains %j as Live does', end => {
  const summary = summarizeEntry({ ...SHORT_ENTRY, ...end });

  expect(explainStoredSession(summary)).toEqual(explainSessionEnd(end));
});

test('says that a truncated log gives no reason', () => {
  const summary = summarizeEntry({ ...SHORT_ENTRY, isTruncated: true });

  expect(explainStoredSession(summary).description).toMatch('doesn’t say why');
});

test.each([
  [{}, 'All 5 steps completed'],
  [{ endPhase: 'start' }, 'Ended at step 1 of 5: connection'],
  [{ endPhase: 'payment' }, 'Ended at step 2 of 5: payment'],
  [{ endPhase: 'cableCheck' }, 'Ended at step 3 of 5: cable check'],
  [{ endPhase: 'precharge' }, 'Ended at step 4 of 5: power-up'],
  [{ faultCode: 'chargerFault' }, 'Ended at step 5 of 5: charging'],
  [{ isTruncated: true }, 'Recorded up to step 5 of 5: charging'],
])('describes the progress of %j', (options, expectedText) => {
  expect(describeProgress(summarizeEntry({ ...SHORT_ENTRY, ...options }))).toBe(
    expectedText,
  );
});
