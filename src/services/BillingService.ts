export interface BillingProduct {
  productId: string;
  /** The monthly price as the store formats it, such as "£2.99". */
  displayPrice: string;
}

/** Grants nothing until the server has verified `purchaseToken`. */
export interface StorePurchase {
  productId: string;
  purchaseToken: string;
}

export type PurchaseResult =
  | ({status: 'purchased'} & StorePurchase)
  | {status: 'cancelled'}
  | {status: 'pending'}
  | {status: 'unavailable'};

export type RestoreResult =
  | ({status: 'restored'} & StorePurchase)
  | {status: 'notFound'}
  | {status: 'unavailable'};

/** The app store. A store error rejects. */
export interface BillingService {
  /** Resolves with null if purchases are unavailable. */
  getProduct(): Promise<BillingProduct | null>;
  /** Shows the store's sheet. */
  purchase(): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<RestoreResult>;
  /** The store's active purchase, without a prompt. A pending purchase appears here once approved. */
  currentEntitlement(): Promise<StorePurchase | null>;
}
