export { AddPaymentScreen as default } from '../../../../../features/payments/AddPaymentScreen';
