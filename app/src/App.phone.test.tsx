import { act, renderAsync, screen } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { Dimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { App } from './App';
import { signInOffline } from '@/testing/renderInShop';
import { SLOW } from '@/testing/steps';

// As in expo-linking's native side, the last link is kept until it is cleared.
let mockLink: string | null = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLink,
  clearInitialURL: () => (mockLink = null),
  addEventListener: jest.fn(() => ({ remove: () => undefined })),
}));

const HOME = 'Quoted today';

async function launch(firstWords: string): Promise<void> {
  await renderAsync(<App />);
  await screen.findByText(firstWords, {}, SLOW);
}

beforeEach(() => signInOffline());

test('a link that launches the app opens its screen, and only the first time that navigation starts', async () => {
  mockLink = 'quotation://app/customers';
  await launch('No customers yet');
  await screen.unmountAsync();
  await launch(HOME);
});

test('a link that reaches the running app opens its screen once', async () => {
  await launch(HOME);
  mockLink = 'quotation://app/orders';
  await act(async () => jest.mocked(addEventListener).mock.lastCall[1]({ url: mockLink }));
  await screen.findByText('No purchase orders yet', {}, SLOW);
  await screen.unmountAsync();
  await launch(HOME);
});

test('on a tablet, which has no tab bar at the bottom, the window ends above the home bar', async () => {
  await launch(HOME);
  const bottomEdge = () => screen.UNSAFE_getByType(SafeAreaView).props.edges.bottom;
  expect(bottomEdge()).toBe('off');
  const tablet = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: tablet, screen: tablet }));
  expect(bottomEdge()).toBe('additive');
});
