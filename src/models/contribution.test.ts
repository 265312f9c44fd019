import {createResendDraft} from './contribution';
import {
  buildCachedPin,
  buildContribution,
} from '../../dev/testing/communityBuilders';

const CURRENT_PIN = buildCachedPin({communityPinId: 'pin-2'});

describe('createResendDraft', () => {
  it.each(['new', 'correction'] as const)(
    'turns kind=%s into a correction of the current pin',
    kind => {
      expect(
        createResendDraft(buildContribution({kind}), CURRENT_PIN),
      ).toMatchObject({
        kind: 'correction',
        targetPinId: 'pin-2',
        label: 'Dock on the alley',
      });
    },
  );

  it('turns the correction of a removed pin into a new pin', () => {
    expect(createResendDraft(buildContribution(), null)).toMatchObject({
      kind: 'new',
      targetPinId: null,
    });
  });

  it('confirms the current pin instead of reverting it to the confirmed one', () => {
    expect(
      createResendDraft(buildContribution({kind: 'confirmation'}), CURRENT_PIN),
    ).toMatchObject({
      kind: 'confirmation',
      lat: CURRENT_PIN.lat,
      label: 'East lobby',
    });
  });

  it('does not republish a removed pin from its confirmation', () => {
    expect(
      createResendDraft(buildContribution({kind: 'confirmation'}), null),
    ).toBeNull();
  });
});
