const { deliveryFeeFor, deliveryOptionFor } = require('@keyway/rules/delivery');
const { getDefaultAddress } = require('../account/addresses');
const { countPendingApprovals } = require('../approvals/queries');
const { getDeliveryEstimate } = require('../delivery-dates');
const { getFrequentItems, getItemsDueForReorder } = require('../frequent');
const { expirePurchases } = require('../purchase-stats');
const { countQuotesByStatus } = require('../quotes/read');
const { getCatalogSample, getFeaturedProducts, getTopCategories } = require('./catalog-sections');
const { getRecentOrders, getSuggestions } = require('./suggestions');

const FREQUENT_PREVIEW_LIMIT = 4;
const DUE_FOR_REORDER_LIMIT = 10;

/** With fewer suggestions than this, Home adds a sample of the catalog. */
const MIN_SUGGESTION_COUNT = 4;

/** The delivery promise for the default address of `user`, or null if the account has no address. */
async function getDeliveryPromise({ db, settings }, user) {
  const address = await getDefaultAddress(db, user);
  if (!address) return null;
  const deliveryOption = deliveryOptionFor(address.nextDayEligible);
  return {
    address,
    deliveryOption,
    feeCents: deliveryFeeFor(deliveryOption, settings.standardDeliveryCents),
    ...getDeliveryEstimate(settings, deliveryOption),
  };
}

/** The repeat purchases of `topItems` that are not in `dueItems`, or `topItems` if there are none. */
function selectFrequentPreview(topItems, dueItems) {
  const dueSkus = new Set(dueItems.map(({ sku }) => sku));
  const otherItems = topItems.filter(({ sku, count }) => count > 1 && !dueSkus.has(sku));
  return (otherItems.length > 0 ? otherItems : topItems).slice(0, FREQUENT_PREVIEW_LIMIT);
}

async function getHistorySections({ db, productViews }, user) {
  const { accountId } = user;
  await expirePurchases(db, accountId);
  const [topItems, dueForReorder, recentOrders, viewedSkus] = await Promise.all([
    getFrequentItems(db, accountId, FREQUENT_PREVIEW_LIMIT + DUE_FOR_REORDER_LIMIT),
    getItemsDueForReorder(db, accountId, DUE_FOR_REORDER_LIMIT),
    getRecentOrders(db, user.id),
    productViews.getViewedSkus(user.id),
  ]);
  const frequent = selectFrequentPreview(topItems, dueForReorder);
  const excludedSkus = [...frequent, ...dueForReorder].map(({ sku }) => sku);
  const suggestions = await getSuggestions(db, accountId, {
    recentOrders,
    viewedSkus,
    excludedSkus,
  });
  const needsSample = suggestions.length < MIN_SUGGESTION_COUNT;
  const catalogSample = needsSample ? await getCatalogSample(db, accountId) : [];
  return {
    frequent,
    dueForReorder,
    suggestions,
    catalogSample,
    latestOrder: recentOrders[0] ?? null,
  };
}

async function getHome(dependencies, user) {
  const { db } = dependencies;
  const [historySections, featured, categories, delivery, quoteCounts, pendingApprovalCount] =
    await Promise.all([
      getHistorySections(dependencies, user),
      getFeaturedProducts(db, user.accountId),
      getTopCategories(db),
      getDeliveryPromise(dependencies, user),
      countQuotesByStatus(db, user.accountId),
      countPendingApprovals(db, user),
    ]);
  return { ...historySections, featured, categories, delivery, quoteCounts, pendingApprovalCount };
}

module.exports = { getHome };
