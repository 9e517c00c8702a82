import {PATHS, readJson, readText} from '../projectFiles';
import {compareSets, compareValues, findMissing} from './comparisons';
import {getCaptures} from './parsers';

const KOTLIN_MODULE = `${PATHS.androidSources}/billing/BillingModule.kt`;
const KOTLIN_APPLICATION = `${PATHS.androidSources}/MainApplication.kt`;
const SWIFT_MODULE = `${PATHS.iosSources}/BillingModule.swift`;
const BRIDGE_FILE = `${PATHS.iosSources}/BillingModuleBridge.m`;

/** NativeEventEmitter calls these. Swift inherits them from RCTEventEmitter. */
const EMITTER_METHODS = ['addListener', 'removeListeners'];

const getBridgeSelectors = bridge =>
  getCaptures(bridge, /RCT_EXTERN_METHOD\(((?:[^()]|\([^()]*\))*)\)/g).map(
    declaration => getCaptures(declaration, /(\w+\s*:)/g).join(''),
  );

const checkMethods = ({adapter, kotlin, swift, bridge}) => {
  const methods = getCaptures(adapter, /nativeModule\s*\.(\w+)\(/g);
  const swiftSelectors = getCaptures(swift, /@objc\(([\w:]+:)\)/g);
  return [
    ...compareSets(
      'Kotlin methods',
      getCaptures(kotlin, /@ReactMethod\s+fun (\w+)/g),
      [...methods, ...EMITTER_METHODS],
    ),
    ...compareSets(
      'Swift methods',
      swiftSelectors.map(selector => selector.split(':')[0]),
      methods,
    ),
    ...compareSets(
      'Bridge selectors',
      getBridgeSelectors(bridge),
      swiftSelectors,
    ),
  ];
};

const checkModuleName = ({adapter, kotlin, swift, bridge}) => {
  const [expected] = getCaptures(adapter, /MODULE_NAME = '(\w+)'/g);
  return Object.entries({
    Kotlin: getCaptures(kotlin, /MODULE_NAME = "(\w+)"/g),
    Swift: getCaptures(swift, /@objc\((\w+)\)\s+final class/g),
    Bridge: getCaptures(bridge, /RCT_EXTERN_MODULE\((\w+)/g),
  }).flatMap(([source, [actual]]) =>
    compareValues(`${source} module name`, actual, expected),
  );
};

const checkEventName = ({adapter, kotlin, swift}) => {
  const [expected] = getCaptures(adapter, /PURCHASE_EVENT = '(\w+)'/g);
  return Object.entries({
    Kotlin: getCaptures(kotlin, /PURCHASE_EVENT = "(\w+)"/g),
    Swift: getCaptures(swift, /purchaseEvent = "(\w+)"/g),
  }).flatMap(([source, [actual]]) =>
    compareValues(`${source} event name`, actual, expected),
  );
};

export const checkBillingNames = rootDirectory => {
  const sources = {
    adapter: readText(rootDirectory, PATHS.billingAdapter),
    kotlin: readText(rootDirectory, KOTLIN_MODULE),
    swift: readText(rootDirectory, SWIFT_MODULE),
    bridge: readText(rootDirectory, BRIDGE_FILE),
  };
  const application = readText(rootDirectory, KOTLIN_APPLICATION);
  const {products} = readJson(rootDirectory, PATHS.storeKitConfiguration);
  return [
    ...checkModuleName(sources),
    ...checkMethods(sources),
    ...checkEventName(sources),
    ...findMissing(
      'Packages in MainApplication.kt',
      getCaptures(application, /add\((\w+)\(\)\)/g),
      ['BillingPackage'],
    ),
    ...compareSets(
      'StoreKit configuration products',
      products.map(product => product.productID),
      getCaptures(sources.adapter, /PRODUCT_ID = '([\w.]+)'/g),
    ),
  ];
};
