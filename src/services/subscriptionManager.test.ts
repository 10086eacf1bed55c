import { createSubscriptionManager } from "./subscriptionManager";
import { createBillingFake } from "../../dev/billingFake";

function createManager(mode, billingOverrides = {}) {
  const billing = { ...createBillingFake(null), ...billingOverrides };
  billing.setMode(mode);
  const saveEntitlement = jest.fn();
  return { billing, saveEntitlement, manager: createSubscriptionManager(billing, saveEntitlement) };
}

it("saves nothing after a failed refresh", async () => {
  const { manager, saveEntitlement } = createManager("offline");

  await manager.refreshEntitlement();

  expect(saveEntitlement).not.toHaveBeenCalled();
});

it("ignores a refresh that started before a purchase", async () => {
  let resolveRefresh;
  const { manager, saveEntitlement } = createManager("succeed", {
    refresh: () => new Promise((resolve) => (resolveRefresh = resolve)),
  });
  const refresh = manager.refreshEntitlement();

  await manager.purchasePro();
  resolveRefresh({ isPro: false });
  await refresh;

  expect(saveEntitlement.mock.calls).toMatchObject([[{ isPro: true }]]);
});

it("starts no second purchase while a timed-out one is still open", async () => {
  const { manager, billing } = createManager("slow");
  const purchase = jest.spyOn(billing, "purchase");

  void manager.purchasePro();
  await jest.advanceTimersByTimeAsync(11_000);
  void manager.purchasePro();

  expect(purchase).toHaveBeenCalledTimes(1);
});

it("starts a new purchase after a cancelled one", async () => {
  const { manager, billing } = createManager("refuse");
  await manager.purchasePro();

  billing.setMode("succeed");

  expect(await manager.purchasePro()).toBe("succeeded");
});

it.each(["getPrice", "restorePurchases"])("times out %s after 10 seconds", async (method) => {
  const onRejected = jest.fn();
  createManager("slow").manager[method]().catch(onRejected);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledTimes(1);
});
