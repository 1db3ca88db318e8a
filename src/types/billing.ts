import type { Unsubscribe } from './device';

/** `notOwned` requires a successful store query. An unreachable or missing store is `unknown`. */
export type Ownership =
  { status: 'owned'; purchaseToken: string } | { status: 'pending' | 'notOwned' | 'unknown' };

/** `deferred` is Ask to Buy. Unlike a `pending` purchase, it is `notOwned` until approved. */
export type PurchaseResult =
  | { status: 'purchased' | 'alreadyOwned'; purchaseToken: string }
  | { status: 'pending' | 'deferred' | 'cancelled' | 'failed' | 'unavailable' };

/** The one-time Pro purchase. No method rejects. */
export type Billing = {
  purchasePro(): Promise<PurchaseResult>;
  /** Can prompt for the store account, so call it only from a user action. */
  restorePurchase(): Promise<Ownership>;
  /** Also acknowledges or finishes a purchase that completed while the app was closed. */
  getOwnershipStatus(): Promise<Ownership>;
  /** The store's localised price, or null when the store is unavailable. */
  getDisplayPrice(): Promise<string | null>;
  /** Reports changes made outside `purchasePro`, such as an approval or a refund. */
  addPurchaseListener(listener: (ownership: Ownership) => void): Unsubscribe;
};

/** Secure storage for the purchase token. Every method can reject. */
export type PurchaseTokenStore = {
  getToken(): Promise<string | null>;
  setToken(purchaseToken: string): Promise<void>;
  deleteToken(): Promise<void>;
};
