import { screen } from '@testing-library/react-native';
import SIGNED_OUT_SCREENS from '../src/navigation/areas/signedOut';
import { SCREENS } from '../src/navigation/screens';
import { SCREEN_SIZES } from './support/device';
import { renderApp } from './support/renderApp';
import { seedScreenData } from './support/screenData';

jest.mock('expo-camera', () => require('./support/fakeCamera'));

// `text` appears only once the screen has its data. `record` supplies the `:id` of the path.
const SIGNED_IN_CASES = {
  Account: { text: 'Members' },
  Addresses: { text: 'Main plant' },
  Approval: { text: 'Hex Head Cap Screw', record: 'order' },
  Approvals: { text: 'Request 501' },
  BinLabels: { text: /BL-1042/ },
  Cart: { text: 'Cut-Off Wheel' },
  Categories: { text: 'Fasteners' },
  Checkout: { text: 'Main plant' },
  Company: { text: 'Main plant' },
  Frequent: { text: 'Hex Head Cap Screw' },
  Home: { text: 'Adjustable Wrench' },
  List: { text: 'Adjustable Wrench', record: 'list' },
  Lists: { text: 'Spares' },
  Members: { text: 'buyer@example.com' },
  Order: { text: 'Hex Head Cap Screw', record: 'order' },
  OrderConfirmation: { text: 'Order 100001 is placed', record: 'order' },
  Orders: { text: 'Order 100001' },
  PartNumbers: { text: 'MRO-0412' },
  Password: { text: 'Current password' },
  PaymentMethods: { text: /0002/ },
  PhotoSearch: { text: 'Show us the part' },
  Preferences: { text: 'Same as the company default' },
  Product: { text: 'Specifications' },
  Profile: { text: 'Save profile' },
  QuickOrder: { text: 'Add valid rows' },
  Quote: { text: 'Add quote to cart', record: 'quote' },
  Quotes: { text: 'Adjustable Wrench' },
  RepairParts: { text: 'Test Pumps' },
  Scan: { text: 'Point at a bin label' },
  Search: { text: 'Adjustable Wrench', query: '?q=wrench' },
  Spend: { text: 'Line 2 rebuild' },
  SpendingLimits: { text: /\$500.00 an order/ },
  Support: { text: 'help@example.com' },
};

const SIGNED_OUT_CASES = {
  Invitation: { text: 'Accept invitation' },
  ResetPassword: { text: 'Save and sign in' },
  SignIn: { text: 'Forgot password?' },
  SignInCode: { text: 'Send a new code' },
  Support: { text: 'help@example.com' },
};

function buildLinkPath(pathPattern, recordId, query = '') {
  const path = pathPattern.replace('/:id?', '').replace(':id', recordId).replace(':sku', 'A100');
  return `/${path}${query}`;
}

/** Lists what the test renderer accepts in a tree of host elements, but a phone does not. */
function findNativeFaults({ type, props, children }, isInsideAccessible = false) {
  const isControl = type === 'TextInput' || props.onClick !== undefined;
  if (isControl && isInsideAccessible) {
    return [`VoiceOver cannot focus the nested control "${props.accessibilityLabel ?? type}"`];
  }
  return (children ?? []).flatMap((child) => {
    if (typeof child !== 'string')
      return findNativeFaults(child, isInsideAccessible || props.accessible);
    return type === 'Text' ? [] : [`The string "${child}" is outside a Text`];
  });
}

describe.each([
  ['signed in', SCREENS, SIGNED_IN_CASES, 'admin'],
  ['signed out', SIGNED_OUT_SCREENS, SIGNED_OUT_CASES, null],
])('%s', (sessionState, registeredScreens, cases, role) => {
  test('every registered screen has a case', () => {
    expect(Object.keys(cases).sort()).toEqual(Object.keys(registeredScreens).sort());
  });

  describe.each(['phone', 'tablet'])('on a %s', (sizeName) => {
    test.each(Object.keys(cases))('%s renders its data', async (name) => {
      const { text, record, query } = cases[name];
      const records = await seedScreenData();
      const path = buildLinkPath(registeredScreens[name].path, records[record]?.id, query);

      await renderApp(path, { role, screenSize: SCREEN_SIZES[sizeName] });

      expect(await screen.findAllByText(text)).not.toHaveLength(0);
      expect(findNativeFaults(screen.toJSON())).toEqual([]);
    });
  });
});
