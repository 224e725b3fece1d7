import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativePurchase = {
  /** Apple's transaction id, or Google's purchase token. */
  id: string;
  /** Apple's signed transaction (JWS), or Google's purchase token. */
  receipt: string;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present exactly when the status is `purchased`. */
  purchase?: NativePurchase;
};

/** StoreKit 2 and Play Billing. A call rejects when the store fails or cannot be reached. */
export interface Spec extends TurboModule {
  /** The store's text for one period's price, or `null` where it does not sell the product. */
  getPrice(productId: string): Promise<string | null>;
  /** `accountId`, a UUID, becomes Apple's `appAccountToken` or Google's obfuscated account id. */
  purchase(productId: string, accountId: string): Promise<NativePurchaseResult>;
  /** Unfinished purchases and those in force, with no question to the user. */
  getPurchases(productId: string): Promise<NativePurchase[]>;
  /** The same, after a sync with the store, for which Apple asks the user to sign in. */
  restore(productId: string): Promise<NativePurchase[]>;
  /** Finishes an Apple transaction. A Google purchase is already acknowledged, by the server. */
  finish(purchaseId: string): Promise<void>;
  /** A renewal, a late approval or a purchase made outside the app. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
