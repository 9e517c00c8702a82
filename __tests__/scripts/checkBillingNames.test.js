import {checkBillingNames} from '../../scripts/nativeChecks/checkBillingNames';
import {PATHS} from '../../scripts/projectFiles';
import {copyNativeProject} from './support/temporaryProject';

const KOTLIN_MODULE = `${PATHS.androidSources}/billing/BillingModule.kt`;
const SWIFT_MODULE = `${PATHS.iosSources}/BillingModule.swift`;
const BRIDGE_FILE = `${PATHS.iosSources}/BillingModuleBridge.m`;

let project;

beforeEach(() => {
  project = copyNativeProject();
});

test('accepts the committed project', () => {
  expect(checkBillingNames(project.directory)).toEqual([]);
});

test('reports a different Kotlin module name', () => {
  project.replaceText(KOTLIN_MODULE, 'ShineproofBilling', 'Billing');

  expect(checkBillingNames(project.directory)).toEqual([
    'Kotlin module name: expected "ShineproofBilling", actual "Billing"',
  ]);
});

test('reports a different Swift module name', () => {
  project.replaceText(SWIFT_MODULE, 'ShineproofBilling', 'Billing');

  expect(checkBillingNames(project.directory)).toEqual([
    'Swift module name: expected "ShineproofBilling", actual "Billing"',
  ]);
});

test('reports a different module name in the bridge file', () => {
  project.replaceText(BRIDGE_FILE, 'ShineproofBilling', 'Billing');

  expect(checkBillingNames(project.directory)).toEqual([
    'Bridge module name: expected "ShineproofBilling", actual "Billing"',
  ]);
});

test('reports a method that neither native module has', () => {
  project.replaceText(PATHS.billingAdapter, /$/, 'nativeModule.consume();');

  expect(checkBillingNames(project.directory)).toEqual([
    'Kotlin methods: missing consume',
    'Swift methods: missing consume',
  ]);
});

test('reports a Kotlin method that is not exported', () => {
  project.replaceText(KOTLIN_MODULE, /@ReactMethod(?=\s+fun restore)/, '');

  expect(checkBillingNames(project.directory)).toEqual([
    'Kotlin methods: missing restore',
  ]);
});

test('reports a selector whose argument label differs', () => {
  project.replaceText(SWIFT_MODULE, 'restore:reject:', 'restore:rejecter:');

  expect(checkBillingNames(project.directory)).toEqual([
    'Bridge selectors: missing restore:rejecter:',
    'Bridge selectors: unexpected restore:reject:',
  ]);
});

test('reports a different event name', () => {
  project.replaceText(
    PATHS.billingAdapter,
    'ShineproofPurchaseUpdated',
    'Updated',
  );

  expect(checkBillingNames(project.directory)).toEqual([
    expect.stringMatching(/^Kotlin event name/),
    expect.stringMatching(/^Swift event name/),
  ]);
});

test('reports an unregistered Android package', () => {
  project.replaceText(
    `${PATHS.androidSources}/MainApplication.kt`,
    'add(BillingPackage())',
    '',
  );

  expect(checkBillingNames(project.directory)).toEqual([
    'Packages in MainApplication.kt: missing BillingPackage',
  ]);
});

test('reports a different product in the StoreKit configuration', () => {
  project.replaceText(PATHS.storeKitConfiguration, '.unlock', '.pro');

  expect(checkBillingNames(project.directory)).toEqual([
    'StoreKit configuration products: missing app.shineproof.unlock',
    'StoreKit configuration products: unexpected app.shineproof.pro',
  ]);
});
