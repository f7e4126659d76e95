const { generateEmail, setRandomPassword } = require('../accounts');

const ADDRESS = {
  label: 'Dock',
  line1: '2 Mill Road',
  line2: 'Door 4',
  city: 'Chicago',
  region: 'IL',
  postalCode: '60601',
};

const buildInvitation = (name) => ({ name, email: generateEmail(), role: 'buyer' });

async function addAddress({ admin, marker }) {
  const response = await admin
    .post('/account/addresses', { ...ADDRESS, label: marker })
    .expect(201);
  return response.body.data;
}

module.exports = {
  'GET /me': {},
  'PATCH /me': { prepare: () => ({ body: { name: 'New name' } }) },
  'PATCH /me/preferences': {
    outsiderStatus: 400,
    prepare: ({ account }) => ({
      body: {
        notifyQuotes: false,
        notifyOrders: true,
        defaultScanMode: 'catalog',
        defaultAddressId: account.addressId,
      },
    }),
  },
  'PUT /me/password': {
    outsiderStatus: 400,
    prepare: async ({ keyway, user }) => ({
      body: {
        currentPassword: await setRandomPassword(keyway, user),
        newPassword: 'a new password',
      },
    }),
  },
  'GET /account': {},
  'PATCH /account': {
    access: 'admin',
    outsiderStatus: 400,
    prepare: ({ account }) => ({
      body: { companyName: account.marker, poRequired: false, defaultAddressId: account.addressId },
    }),
  },
  'GET /account/addresses': {},
  'POST /account/addresses': { status: 201, prepare: () => ({ body: ADDRESS }) },
  'PATCH /account/addresses/:id': {
    access: 'admin',
    outsiderStatus: 404,
    prepare: async ({ account }) => ({ params: await addAddress(account), body: ADDRESS }),
  },
  'DELETE /account/addresses/:id': {
    access: 'admin',
    outsiderStatus: 404,
    prepare: async ({ account }) => ({ params: await addAddress(account) }),
  },
  'GET /account/members': { access: 'admin' },
  'POST /account/members': {
    access: 'admin',
    status: 201,
    prepare: () => ({ body: buildInvitation('New member') }),
  },
  'POST /account/members/:id/resend': {
    access: 'admin',
    outsiderStatus: 404,
    async prepare({ account: { admin, marker } }) {
      const response = await admin.post('/account/members', buildInvitation(marker)).expect(201);
      return { params: response.body.data };
    },
  },
  'PATCH /account/members/:id': {
    access: 'admin',
    outsiderStatus: 404,
    prepare: async ({ account }) => ({
      params: await account.addMember('admin'),
      body: { role: 'buyer' },
    }),
  },
  'DELETE /account/members/:id': {
    access: 'admin',
    outsiderStatus: 404,
    prepare: async ({ account }) => ({ params: await account.addMember('buyer') }),
  },
  'GET /spending-limits': { access: 'admin' },
  'PUT /spending-limits/:userId': {
    access: 'admin',
    outsiderStatus: 404,
    prepare: async ({ account }) => ({
      params: { userId: (await account.addMember('buyer')).id },
      body: { orderLimitCents: 5000, monthlyLimitCents: 50_000 },
    }),
  },
  'POST /support/requests': {
    status: 201,
    prepare: () => ({ body: { orderNumber: '100001', message: 'Help' } }),
  },
};
