// An adapters module for live mode. It calls three plain HTTP services: change each request to
// what your own SMS, card and push providers expect. Settings in .env reach this file too.
const { SMS_URL, CARDS_URL, PUSH_URL, PROVIDER_KEY } = process.env;

if (!SMS_URL) throw new Error('SMS_URL is not set.');

/** Resolves to null for a 404. Throwing tells the server that the outcome is unknown. */
async function call(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${PROVIDER_KEY}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(30_000),
  });
  if (method === 'GET' && response.status === 404) return null;
  if (!response.ok) throw new Error(`${new URL(url).host} answered ${response.status}`);
  return response.json();
}

export const otpSender = {
  async send(phone, code, language) {
    const text = language === 'ar' ? `رمز الدخول: ${code}` : `Your sign-in code is ${code}`;
    await call('POST', SMS_URL, { to: phone, text });
  },
};

/** Only a final answer counts. The server asks again about a charge that is still pending. */
function resultOf(payment) {
  if (payment?.state === 'paid') return { status: 'captured', reference: payment.id };
  return payment?.state === 'declined' ? { status: 'refused' } : null;
}

const cards = {
  // The key names the charge, so sending it again cannot take the money twice.
  async charge({ key, customerId, amount }) {
    const payment = { customer: customerId, halalas: amount, currency: 'SAR' };
    return resultOf(await call('PUT', `${CARDS_URL}/${key}`, payment));
  },
  async find({ key }) {
    return resultOf(await call('GET', `${CARDS_URL}/${key}`));
  },
};

const pushes = {
  async register(token, userId) {
    await call('POST', `${PUSH_URL}/devices`, { token, user: userId });
  },
  async send(_userId, title, body, { notificationId, token, target }) {
    if (!token) return;
    await call('PUT', `${PUSH_URL}/messages/${notificationId}`, {
      token,
      title,
      body,
      data: target,
    });
  },
};

export const paymentGateway = CARDS_URL ? cards : undefined;
export const pushSender = PUSH_URL ? pushes : undefined;
