import { fireEventAsync, screen } from '@testing-library/react-native';

/** For what waits on code that is loaded late, which Jest compiles first. */
export const SLOW = { timeout: 20_000 };

/** Of several with that name, the last is the one on top. */
export async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button'): Promise<void> {
  await fireEventAsync.press((await screen.findAllByRole(role, { name }, SLOW)).at(-1)!);
}

export async function type(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label, {}, SLOW), text);
}
