import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import NativeBuildSettings from '../../specs/NativeBuildSettings';
import NativeStoreBilling, { type NativePurchase } from '../../specs/NativeStoreBilling';
import type { Billing, StorePurchase } from '../services';

function purchaseOf({ id, receipt }: NativePurchase): StorePurchase {
  return { id, receipt, store: Platform.OS === 'ios' ? 'apple' : 'google' };
}

export function createBilling(): Billing {
  const productId = NativeBuildSettings.getConstants().subscriptionProductId;
  return {
    async getOffer() {
      const price = await NativeStoreBilling.getPrice(productId);
      return price ? { available: true, price } : { available: false };
    },
    async purchase(userId) {
      const { status, purchase } = await NativeStoreBilling.purchase(productId, userId);
      if (status !== 'purchased') return { status };
      if (!purchase) throw new Error('The store gave no receipt for the purchase.');
      return { status, purchase: purchaseOf(purchase) };
    },
    restore: async () => (await NativeStoreBilling.restore(productId)).map(purchaseOf),
    current: async () => (await NativeStoreBilling.getPurchases(productId)).map(purchaseOf),
    watch(onChange) {
      const subscription = NativeStoreBilling.onPurchasesChanged(onChange);
      return () => subscription.remove();
    },
    finish: ({ id }) => NativeStoreBilling.finish(id),
    manageUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${getBundleId()}`,
  };
}
