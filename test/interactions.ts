import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

/** Delivers both presses before React renders the result of the first. */
export async function doublePressButton(name: string): Promise<void> {
  const {props} = await screen.findByRole('button', {name, disabled: false});
  await act(() => {
    props.onClick({});
    props.onClick({});
  });
}

export async function pressCheckbox(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', {name}));
}

export async function pressRadio(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Call it before rendering. As on Android, listeners run newest first until one returns true. */
export function installBackButton(): () => Promise<void> {
  const listeners = new Set<Function>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return async () => {
    await act(() => [...listeners].reverse().some(listener => listener()));
  };
}
