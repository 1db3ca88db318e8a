import type { Ownership } from '../../../types/billing';
import { ownershipConfirmed } from '../actions';
import { selectIsProPurchased } from '../slices/entitlementSlice';
import { noticeRaised } from '../slices/noticeSlice';
import {
  ownershipChecked,
  purchaseDeferred,
  purchaseOperationChanged,
  selectOwnershipRevision,
  selectPurchaseOperation,
} from '../slices/purchaseSlice';
import type { PurchaseOperation, PurchaseOutcome } from '../slices/purchaseSlice';
import type { AppThunk } from '../storeTypes';

const RESTORE_OUTCOMES: Record<Ownership['status'], PurchaseOutcome> = {
  owned: 'restored',
  pending: 'pending',
  notOwned: 'nothingToRestore',
  unknown: 'unavailable',
};

export function applyOwnership(ownership: Ownership): AppThunk {
  return (dispatch, getState, { purchaseTokenStore }) => {
    if (ownership.status === 'unknown') return;

    const isOwned = ownership.status === 'owned';
    const wasOwned = selectIsProPurchased(getState());
    const isUserOperation = selectPurchaseOperation(getState()) !== null;
    dispatch(ownershipConfirmed(ownership.status));
    if (wasOwned && !isOwned) dispatch(noticeRaised('proRevoked'));
    if (!wasOwned && isOwned && !isUserOperation) dispatch(noticeRaised('proUnlocked'));

    // The token is only a cache. After a failure, the next ownership check writes it again.
    void Promise.allSettled([
      isOwned
        ? purchaseTokenStore.setToken(ownership.purchaseToken)
        : purchaseTokenStore.deleteToken(),
    ]);
  };
}

/** The token can outlive a reinstall or a corrupt entitlement, and unlocks Pro while offline. */
export function loadPurchaseToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { purchaseTokenStore }) => {
    const purchaseToken = await purchaseTokenStore.getToken().catch(() => null);
    const hasStoreAnswered = selectOwnershipRevision(getState()) > 0;
    if (purchaseToken !== null && !hasStoreAnswered) dispatch(ownershipConfirmed('owned'));
  };
}

export function refreshOwnership(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    // Closing the store's own sheet also brings the app to the foreground.
    if (selectPurchaseOperation(getState()) !== null) return;

    const revision = selectOwnershipRevision(getState());
    const ownership = await billing.getOwnershipStatus();
    if (selectOwnershipRevision(getState()) === revision) dispatch(applyOwnership(ownership));
    dispatch(ownershipChecked());
  };
}

function purchasePro(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchasePro();
    if (result.status === 'purchased' || result.status === 'alreadyOwned') {
      dispatch(applyOwnership({ status: 'owned', purchaseToken: result.purchaseToken }));
    } else if (result.status === 'pending') {
      dispatch(applyOwnership({ status: 'pending' }));
    } else if (result.status === 'deferred') {
      dispatch(purchaseDeferred());
      return 'pending';
    }
    return result.status;
  };
}

function restorePurchase(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const ownership = await billing.restorePurchase();
    dispatch(applyOwnership(ownership));
    return RESTORE_OUTCOMES[ownership.status];
  };
}

/** Resolves to null, without calling the store, while another operation is running. */
export function runPurchaseOperation(
  operation: PurchaseOperation,
): AppThunk<Promise<PurchaseOutcome | null>> {
  return async (dispatch, getState) => {
    if (selectPurchaseOperation(getState()) !== null) return null;

    dispatch(purchaseOperationChanged(operation));
    const outcome = await dispatch(operation === 'purchase' ? purchasePro() : restorePurchase());
    dispatch(purchaseOperationChanged(null));
    return outcome;
  };
}
