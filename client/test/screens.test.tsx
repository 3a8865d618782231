import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { getLastNotificationResponse } from 'expo-notifications';
import { Modal, Platform, processColor, StyleSheet } from 'react-native';
import { FONTS, THEMES } from '../src/config/branding';
import { http } from '../src/lib/http';
import { openApp, scene, visit } from './support/app';

const { customer, owner, agent, unit, booking, transfer, ticket } = scene;

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const shows = async (text) =>
  expect((await screen.findAllByText(text, { exact: false }))[0]).toBeOnTheScreen();

test('a new user signs in with Arabic digits and reaches Explore', async () => {
  await openApp();
  await fill('Phone number', Platform.select({ ios: '٠٥٥١٢٣٤٥٦٧', android: '٠٥٥٧٦٥٤٣٢١' }));
  await press('Send code');
  await fill('Verification code', '١٢٣٤٥٦');
  await press('Sign in');
  await fill('Display name', 'Sara');
  await press('Continue');

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeSelected();
  await shows(unit.name);
});

test("the customer's screens", async () => {
  await openApp(customer);
  await visit('UnitDetail', { unitId: unit.id });
  await shows(unit.policyText);
  await press('Choose time');
  await press('Next month');
  await visit('Checkout', { unitId: unit.id, start: booking.start, end: booking.end });
  await shows('500.00 SAR');
  await visit('BookingDetail', { bookingId: booking.id });
  await shows(booking.reference);
  await visit('Ticket', { threadId: ticket.id });
  await shows('The gate is locked');
});

test("the owner's screens", async () => {
  await openApp(owner);
  await shows(customer.user.name);
  await visit('VerifyPayment', { bookingId: transfer.id });
  await shows(transfer.paymentRef);
  await visit('UnitEditor', { unitId: unit.id });

  expect(await screen.findByDisplayValue(unit.policyText)).toBeOnTheScreen();
});

test("the agent's screens", async () => {
  await openApp(agent);
  await shows(customer.user.name);
  await visit('Case', { threadId: ticket.id });
  await shows('The gate is locked');
});

test.each(['customer', 'owner', 'agent'])("classes become the %s theme's styles", async (role) => {
  await openApp(scene[role]);
  await visit('Notifications');
  const title = await screen.findByRole('heading', { name: 'Notifications' });

  expect(title).toHaveStyle({
    fontFamily: FONTS.bold,
    fontSize: 18,
    lineHeight: 30,
    textAlign: 'left',
  });
  expect(processColor(StyleSheet.flatten(title.props.style).color)).toBe(
    processColor(THEMES[role].foreground),
  );
  expect(screen.getByRole('button', { name: 'Back' })).toHaveStyle({ width: 44, height: 44 });
});

test('Arabic mirrors the layout at once, with no restart', async () => {
  await openApp(agent);
  await press('Account', 'tab');
  await press('العربية', 'radio');

  expect(await screen.findByRole('heading', { name: 'حسابي' })).toHaveStyle({
    writingDirection: 'rtl',
  });
  expect(
    screen.UNSAFE_root.findAll(({ props }) => props.style?.direction === 'rtl'),
  ).not.toHaveLength(0);
});

test.each([
  ['what it is about', { kind: 'ticket', id: ticket.id }, 'The gate is locked'],
  ['the list if it names nothing', {}, 'Booking confirmed'],
])('a push that started the app opens %s', async (_name, data, expected) => {
  const request = Platform.select({
    ios: { content: { data: null }, trigger: { payload: { aps: {}, ...data } } },
    android: { content: { data }, trigger: {} },
  });
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await openApp(customer);

  await shows(expected);
});

test('sending a unit back never stacks two dialogs, which would freeze an iPhone', async () => {
  const name = `Draft on ${Platform.OS}`;
  await http.post(
    '/units',
    { ...unit, name },
    { headers: { Authorization: `Bearer ${owner.token}` } },
  );
  await openApp(agent);
  await press(/Approvals/, 'tab');
  await press(new RegExp(name));
  await press('Send back');
  await fill('Reason', 'Add photos');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);

  await press('Send back');
  await shows('Sent back to the owner');
});

test('a lost connection is shown, and so is its return', async () => {
  await openApp(customer);
  await visit('UnitDetail', { unitId: unit.id });
  await shows(unit.policyText);

  const outage = http.interceptors.request.use(() => Promise.reject(new AxiosError()));
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await shows('Offline');

  http.interceptors.request.eject(outage);
  await waitForElementToBeRemoved(() => screen.queryByText('Offline'));
});
