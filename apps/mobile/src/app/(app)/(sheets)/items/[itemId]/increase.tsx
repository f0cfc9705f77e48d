export { AddAmountIncreaseScreen as default } from '../../../../../features/payments/AddAmountIncreaseScreen';
