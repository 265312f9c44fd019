import {screen, userEvent} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

export async function openSettings(rowTitle?: string): Promise<void> {
  await userEvent.press(screen.getByRole('tab', {name: /^Settings/}));
  if (rowTitle) {
    await pressButton(rowTitle);
  }
}
