import {act, screen, waitFor} from '@testing-library/react-native';
import {useEffect} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';

import {AppTextInput} from '@/components/AppTextInput';
import {Banner} from '@/components/Banner';
import {Screen} from '@/components/Screen';
import {Sheet} from '@/components/Sheet';
import {useServices} from '@/services/ServicesContext';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {installBackButton} from '../../../test/interactions';
import {
  createLockedServices,
  enterPasscode,
  runInBackground,
} from '../../../test/lock';
import {
  queryMountedContent,
  renderLockGate,
} from '../../../test/renderLockGate';
import {failDatabaseStatements} from '../../../test/seed';

async function renderUnlockedGate() {
  const services = await createLockedServices();
  await renderLockGate(services);
  await enterPasscode('1234');
  await screen.findByText('Content');
  return services;
}

async function renderRelockedGate() {
  const services = await renderUnlockedGate();
  await runInBackground(services, 60_000);
  return services;
}

describe('at launch', () => {
  it('mounts no content before the first unlock', async () => {
    await renderLockGate(await createLockedServices());
    await screen.findByText('Enter passcode');

    expect(queryMountedContent()).toBeNull();
  });

  it('mounts no content when the lock settings cannot be read', async () => {
    const services = await createLockedServices();
    failDatabaseStatements(services, /FROM lock_settings/);

    await renderLockGate(services);
    await screen.findByText('Something went wrong');

    expect(queryMountedContent()).toBeNull();
  });

  it('continues the stored failure count', async () => {
    await renderLockGate(await createLockedServices({failedAttempts: 3}));

    await enterPasscode('0000');

    expect(screen.getByText('Wrong passcode. 1 try left.')).toBeOnTheScreen();
  });

  it('discards the lock of an earlier installation', async () => {
    const {secureStorage} = await createLockedServices();

    await renderLockGate(createFakeServices({secureStorage}));

    expect(await screen.findByText('Content')).toBeOnTheScreen();
    await waitFor(() => expect(secureStorage.items.size).toBe(0));
  });
});

describe('in the background', () => {
  it('hides the content at once', async () => {
    const {appLifecycle} = await renderUnlockedGate();

    await act(() => appLifecycle.setState('background'));

    expect(screen.queryByText('Content')).not.toBeOnTheScreen();
  });

  it('needs no passcode after 59 s', async () => {
    await runInBackground(await renderUnlockedGate(), 59_000);

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('after a relock', () => {
  it('dismisses the keyboard', async () => {
    const services = await renderUnlockedGate();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await runInBackground(services, 60_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps Back from a sheet that opens beneath the lock', async () => {
    const pressBack = installBackButton();
    const onDismiss = jest.fn();
    await renderRelockedGate();
    const sheet = (
      <Sheet title="Sheet" onDismiss={onDismiss}>
        {null}
      </Sheet>
    );
    await screen.rerender(<Screen overlay={sheet}>{null}</Screen>);

    await pressBack();

    expect(onDismiss).not.toHaveBeenCalled();
  });

  it('does not announce a banner that appears beneath the lock', async () => {
    await renderRelockedGate();

    await screen.rerender(<Banner message="Private" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'Private',
    );
  });

  it('does not focus a field that appears beneath the lock', async () => {
    await renderRelockedGate();

    await screen.rerender(<AppTextInput aria-label="Name" autoFocus />);

    expect(
      screen.getByLabelText('Name', {includeHiddenElements: true}),
    ).toHaveProp('autoFocus', false);
  });

  it('defers the share sheet until the app is unlocked', async () => {
    function ShareOnMount() {
      const {share} = useServices();
      useEffect(() => {
        share.shareText('Private');
      }, [share]);
      return null;
    }
    const {share} = await renderRelockedGate();
    await screen.rerender(<ShareOnMount />);
    expect(share.sharedTexts).toEqual([]);

    await enterPasscode('1234');

    expect(share.sharedTexts).toEqual(['Private']);
  });
});
