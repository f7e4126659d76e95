// A product line is one brand's range of one family. The first lines of a family belong to its
// listed brands; later lines get generated brand and series names, so vocabulary grows with size.
const { FAMILIES } = require('./families');
const { createGtin, createSku } = require('./identifiers');
const { getImagePath } = require('./images');
const { createRandom } = require('./random');

const splitWords = (text) => text.trim().split(/\s+/);

const BRAND_PREFIXES = splitWords(`
  Alder Amber Arden Ash Bask Bel Birch Brack Bram Bren Cald Carn Cask Cor Crest Dal Darn Dray Dun
  Eld Elm Esk Fair Fal Fen Flint Gar Glen Gran Hal Harl Haw Hol Ives Jar Kel Ken Kirk Lang Lark Lin
  Mar Mel Mor Ned Nor Oak Orm Pell Pen Quar Rad Ren Ros Sal Sel Stan Tal Thorn Tor Ul Var Wen Yar`);
const BRAND_SUFFIXES = splitWords(`
  acre bank beck borne brook bury combe cott crag dale dell fell field forge garth gate grove
  haven holt hurst lake ley mere mont moor ridge shaw stead stoke thorpe vale wick wold worth`);
const SERIES_NAMES = splitWords(`
  Apex Atlas Bastion Beacon Bedrock Cascade Citadel Comet Condor Delta Dynamo Endura Falcon Foundry
  Frontier Garrison Granite Harbor Horizon Journeyman Keystone Legacy Mammoth Meridian Monarch Nomad
  Outpost Paragon Pinnacle Pioneer Quarry Rampart Ranger Sentinel Sierra Stalwart Summit Tempest
  Titan Trident Tundra Valiant Vanguard Vertex Voyager Warden Zenith`);
const LINES_PER_BRAND = 4;
const MODEL_OFFSETS = [10, 20, 35, 50, 75];
const BULK_PACK_QUANTITIES = [100, 50, 25, 10, 5];
const MAX_BULK_PACK_PRICE = 30;

function getBrandAndSeries(family, lineIndex) {
  if (lineIndex < family.brands.length) return { brand: family.brands[lineIndex] };
  // Families that share listed brands also share generated brands. The prefix and suffix counts
  // have a least common multiple of 1,088, the number of brands before one repeats.
  const random = createRandom(family.brands[0]);
  const brandIndex = Math.floor(lineIndex / LINES_PER_BRAND);
  const selectWord = (words, index) => words[(random.nextInteger(0, 999) + index) % words.length];
  return {
    brand: selectWord(BRAND_PREFIXES, brandIndex) + selectWord(BRAND_SUFFIXES, brandIndex),
    series: selectWord(SERIES_NAMES, lineIndex),
  };
}

function createProductLine(family, lineIndex) {
  const { brand, series } = getBrandAndSeries(family, lineIndex);
  const random = createRandom(`${family.name}:${lineIndex}`);
  return {
    family,
    brand,
    series,
    color: family.brandColors?.[lineIndex % family.brandColors.length],
    priceFactor: 0.88 + 0.3 * random.nextFloat(),
    partNumberPrefix: `${brand[0]}${family.initials}${(lineIndex + 1) * FAMILIES.length + FAMILIES.indexOf(family)}`,
  };
}

function getPartNumber({ family, series, partNumberPrefix }, variant) {
  if (family.partNumberSpec && !series) return variant.specs[family.partNumberSpec];
  return `${partNumberPrefix}-${1000 + variant.index}`;
}

function getPackQty(family, listPrice) {
  if (!family.isBulk) return family.packQty;
  return BULK_PACK_QUANTITIES.find((qty) => qty * listPrice <= MAX_BULK_PACK_PRICE) ?? 1;
}

function listCompatibleModels({ family, brand, series = '' }, { modelSeries }) {
  if (!modelSeries) return [];
  const prefix = `${brand[0]}${series.slice(0, 1)}${family.modelCode}`;
  return MODEL_OFFSETS.map((offset) => `${prefix}-${modelSeries + offset}`);
}

/** Creates the product for `variant` in `line`: on sale at list price, with no stock. */
function createProduct(line, variant, productIndex) {
  const { family, series } = line;
  const listPrice = Math.ceil(variant.price * line.priceFactor * 100) / 100;
  return {
    sku: createSku(productIndex),
    name: series ? `${series} ${variant.description}` : variant.description,
    listPrice,
    mfrName: line.brand,
    mfrPartNo: getPartNumber(line, variant),
    categoryPath: family.categoryPath,
    featuredDiscountPct: 0,
    uom: family.uom,
    packQty: getPackQty(family, listPrice),
    stockQty: 0,
    isRepairPart: Boolean(variant.modelSeries),
    gtin: createGtin(productIndex),
    discontinued: false,
    replacementSku: null,
    compatibleModels: listCompatibleModels(line, variant),
    imageUrls: [getImagePath(family, variant.finish ?? line.color)],
    specs: variant.specs,
  };
}

module.exports = { createProductLine, createProduct };
