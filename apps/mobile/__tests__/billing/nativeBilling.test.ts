import { execFileSync } from 'node:child_process';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createBilling } from '../../src/device/native/billing';
import { resolveProjectPath } from '../nativeProjects/readProjectFile';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const PURCHASE = { receipt: 'signed-transaction', transactionId: '42' };
const COMPLETED = { status: 'completed', purchases: [PURCHASE] };

function createBillingWithModule(nativeModule) {
  requireNativeModule.mockImplementation(
    name => ({ StoreBilling: nativeModule })[name],
  );
  return createBilling();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('the store on %s is %s', (platform, expectedStore) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createBillingWithModule({}).store).toBe(expectedStore);
});

test('getProducts asks for both plans', async () => {
  const getProducts = jest.fn();

  await createBillingWithModule({ getProducts }).getProducts();

  expect(getProducts).toHaveBeenCalledWith([
    'app.tuckaway.pro.yearly',
    'app.tuckaway.pro.monthly',
  ]);
});

test('purchase attaches the account id', async () => {
  const purchase = jest.fn();

  await createBillingWithModule({ purchase }).purchase(
    'app.tuckaway.pro.yearly',
    'account-id',
  );

  expect(purchase).toHaveBeenCalledWith(
    'app.tuckaway.pro.yearly',
    'account-id',
  );
});

test.each([
  ['purchase', COMPLETED],
  ['restore', COMPLETED],
  ['listUnfinishedPurchases', [PURCHASE]],
])("%s returns the module's result", async (name, result) => {
  const billing = createBillingWithModule({ [name]: async () => result });

  expect(await billing[name]()).toEqual(result);
});

test("finishPurchase finishes Apple's transaction", async () => {
  const finishTransaction = jest.fn();

  await createBillingWithModule({ finishTransaction }).finishPurchase(PURCHASE);

  expect(finishTransaction).toHaveBeenCalledWith('42');
});

test("finishPurchase leaves Google's purchase to the server", async () => {
  const finishTransaction = jest.fn();

  await createBillingWithModule({ finishTransaction }).finishPurchase({
    receipt: 'purchase-token',
  });

  expect(finishTransaction).not.toHaveBeenCalled();
});

test("a purchase listener is subscribed to the module's event until it is removed", () => {
  const remove = jest.fn();
  const addListener = jest.fn(() => ({ remove }));
  const listener = jest.fn();

  const removeListener = createBillingWithModule({
    addListener,
  }).addPurchaseListener(listener);
  removeListener();

  expect(addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalled();
});

test.each(['apple', 'android'])(
  'autolinking finds the module for %s',
  platform => {
    const output = execFileSync(
      'npx',
      [
        '--no',
        '--',
        'expo-modules-autolinking',
        'resolve',
        '--platform',
        platform,
        '--json',
      ],
      {
        cwd: resolveProjectPath('.'),
        encoding: 'utf8',
      },
    );

    expect(output).toContain('StoreBillingModule');
  },
);
