const DEMO_PASSWORD = 'keyway-demo-2027';

const DEMO_LOGINS = {
  admin: { name: 'Dana Whitfield', email: 'admin@northgate.example' },
  buyer: { name: 'Marcus Oyelaran', email: 'buyer@northgate.example' },
  limitedBuyer: { name: 'Tess Kowalczyk', email: 'technician@northgate.example' },
  newAdmin: { name: 'Priya Raman', email: 'new@harborline.example' },
};

module.exports = { DEMO_PASSWORD, DEMO_LOGINS };
