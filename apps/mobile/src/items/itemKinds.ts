import type { ItemKind } from '@iou/core';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Stamp from 'lucide-react-native/icons/stamp';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const KIND_ICONS: Record<ItemKind, LucideIcon> = {
  money: Banknote,
  item: Package,
  refund: Undo2,
  delivery: Truck,
  approval: Stamp,
  reply: MessageCircle,
  promise: Handshake,
  other: CircleDashed,
};
