import type { Product } from '@iou/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const PRODUCT_LABELS: Record<Product, Record<'name' | 'billing', MessageDescriptor>> = {
  yearly: { name: msg`Yearly`, billing: msg`Billed once a year` },
  monthly: { name: msg`Monthly`, billing: msg`Billed every month` },
  lifetime: { name: msg`Lifetime`, billing: msg`Pay once` },
};
