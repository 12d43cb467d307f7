import { NavigationContainer } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { SessionProvider } from '@/context/SessionProvider';
import { useSession } from '@/hooks/useSession';
import { ScreenStack } from '@/navigation/ScreenStack';
import { tokenVault } from '@/platform/tokenVault';
import { signInOffline } from '@/testing/renderInShop';
import { press, type } from '@/testing/steps';

const NO_SHOP = { token: 'token', uid: '7e570000-0000-4000-8000-000000000009', shopId: null, role: null };
let posts: [url: string, body: object][];

function Screens() {
  return useSession().phase === 'starting' ? null : (
    <NavigationContainer>
      <ScreenStack />
    </NavigationContainer>
  );
}

/** Starts signed out, with a server that answers only these paths. */
async function start(replies: Record<string, object>): Promise<void> {
  await signInOffline();
  await tokenVault.write(JSON.stringify(null));
  posts = [];
  axios.defaults.adapter = async (config) => {
    if (config.method === 'post') posts.push([`${config.baseURL}${config.url}`, JSON.parse(config.data)]);
    const data = replies[config.url!];
    if (!data) throw new Error('No link');
    return { data, config, status: 200, statusText: '', headers: { 'content-type': 'application/json' } };
  };
  render(
    <SessionProvider>
      <Screens />
    </SessionProvider>,
  );
  await screen.findByLabelText('Server address');
}

test('Sign in asks for the server, and says when it cannot be reached', async () => {
  await start({});
  await type('E-mail', 'asha@example.com');
  await type('Password', 'correct horse');
  await press('Sign in');
  await screen.findByText("Enter your shop's server address");
  await type('Server address', 'Shop.Example.com/');
  expect(screen.queryByText("Enter your shop's server address")).toBeNull();
  await press('Sign in');
  await screen.findByText("Can't reach server, try again");
  expect(posts).toEqual([['https://shop.example.com/auth/login', { email: 'asha@example.com', password: 'correct horse' }]]);
});

test('Sign up leads to Create shop, which sends its fields and can be left for Delete my data', async () => {
  await start({ '/auth/signup': NO_SHOP });
  await type('Server address', 'shop.example.com');
  await press('Create an account');
  await type('E-mail', 'asha@example.com');
  await type('Password', 'correct horse');
  await press('Sign up');
  await screen.findByText('Signed in as asha@example.com');
  await type('Shop name', 'Test Tiles');
  await type('Default tax', '18 %');
  await press('Create shop');
  const shop = { name: 'Test Tiles', currency: 'INR', taxPct: 18, quotePrefix: 'QT-', timeZone: expect.any(String) };
  await waitFor(() => expect(posts[1]).toMatchObject(['https://shop.example.com/shops', shop]));
  await press('Delete my data');
  await press('Delete my account');
  await screen.findByText('Password is required');
});

test('a pasted invite link brings its server with it', async () => {
  await start({});
  await press('I have an invite link');
  await type('Invite link', 'Join us: https://tiles.example.com/app/invite#token=abc');
  expect(screen.getByLabelText('Server address').props.value).toBe('https://tiles.example.com');
  await type('Password', 'correct horse');
  await press('Join the shop');
  await screen.findByText("Can't reach server, try again");
  expect(posts).toEqual([['https://tiles.example.com/auth/invite/accept', { token: 'abc', password: 'correct horse' }]]);
});

test('a reset is requested, and its pasted link signs the user in and closes the screen', async () => {
  await start({ '/auth/reset': { ...NO_SHOP, sendsMail: true } });
  await press('Forgot your password?');
  await type('Server address', 'shop.example.com');
  await type('E-mail', 'asha@example.com');
  await press('Request a link');
  await screen.findByText(/^If asha@example.com has an account/);
  await press('I have a reset link');
  await type('Reset link', 'https://shop.example.com/app/reset#token=abc');
  await type('New password', 'a fresh start');
  await press('Set password');
  await screen.findByText('Create your shop');
  expect(screen.queryByLabelText('New password')).toBeNull();
});
