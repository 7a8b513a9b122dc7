import { createSimulatedAdapterLink } from '../../../src/services/simulation/simulatedAdapterLink';
import { defineAdapterLinkContract } from './adapterLinkContract';
import {
  authenticateLink,
  createFakeClock,
  createLinkFixture,
} from './linkFixture';

describe.each(['ios', 'android'])('Bluetooth AdapterLink on %s', platform => {
  describe.each([20, 182, 244])('with %i-byte packets', packetSize => {
    defineAdapterLinkContract(() => {
      const fixture = createLinkFixture({ platform, packetSize });
      return {
        link: fixture.link,
        async startSession() {
          fixture.controls.plugIn();
          await authenticateLink(fixture);
        },
      };
    });
  });
});

describe('simulated AdapterLink', () => {
  defineAdapterLinkContract(() => {
    const link = createSimulatedAdapterLink({ clock: createFakeClock() });
    return { link, startSession: link.connect };
  });
});
