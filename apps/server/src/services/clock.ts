import type { Timestamp } from '@iou/core';

export interface Clock {
  getTime: () => Timestamp;
}
