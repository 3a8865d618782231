import { act, fireEvent, screen } from '@testing-library/react-native';
import { http } from '../src/lib/http';
import { navigationRef } from '../src/navigation/use-go';
import { signedIn, signedOut } from '../src/store/session/slice';
import { store } from '../src/store/store';
import { sendMessage } from '../src/store/threads/delivery';
import { openApp, scene, visit } from './support/app';

const { customer, agent, booking, ticket } = scene;

const request = jest.spyOn(http, 'request');
const postsTo = (path) =>
  request.mock.calls.filter(([{ method, url }]) => method === 'POST' && url === path);

test('Enter pressed twice asks for one code', async () => {
  await openApp();
  const phone = await screen.findByLabelText('Phone number');
  fireEvent.changeText(phone, '0559876543');
  fireEvent(phone, 'submitEditing');
  fireEvent(phone, 'submitEditing');

  await screen.findByLabelText('Verification code');
  expect(postsTo('/auth/otp')).toHaveLength(1);
});

test('a double tap opens one screen', async () => {
  await openApp(customer);
  await visit('BookingDetail', { bookingId: booking.id });
  const report = await screen.findByRole('button', { name: 'Report a problem' });
  await act(async () => [report, report].forEach((button) => fireEvent.press(button)));

  const stack = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(stack).toEqual(['Tabs', 'BookingDetail', 'NewTicket']);
});

test('a message still waiting at sign-out is not sent as the next user', async () => {
  store.dispatch(signedIn(customer));
  const sending = store.dispatch(sendMessage({ threadId: ticket.id, text: 'Left behind' }));
  store.dispatch(signedOut());
  store.dispatch(signedIn(agent));

  await sending;
  expect(postsTo(`/threads/${ticket.id}/messages`)).toEqual([]);
});
